import sharp from 'sharp';
import {expect, it} from 'vitest';
import {createImage, requestUpload} from '../support/images';
import {buildErrorResponse, describeContract} from './describeContract';
import {setUpGroup, signUpUser} from './publicApi';

const png = await createImage(40, 30).png().toBuffer();

describeContract('uploads and support', server => {
  it('serves an uploaded item photo without credentials', async () => {
    const group = await setUpGroup(server);
    const {status, body} = await requestUpload(group.admin, png, 'item');
    expect(status).toBe(201);

    const {photoUrl} = await group.createItem({photoUrl: body.url});
    const download = await server.anonymous.get(photoUrl);
    expect(await sharp(download.body).metadata()).toMatchObject({
      width: 40,
      height: 30,
    });
  });

  it('refuses a non-image, an unknown purpose and an anonymous caller', async () => {
    const user = await signUpUser(server);
    expect(await requestUpload(user, 'plain text')).toMatchObject(
      buildErrorResponse(422, 'invalid_image'),
    );
    expect(await requestUpload(user, png, 'avatar')).toMatchObject(
      buildErrorResponse(422, 'validation_failed'),
    );
    expect(await requestUpload(server.anonymous, png, 'item')).toMatchObject({
      status: 401,
    });
  });

  it("creates a support ticket that has a subject and only its author's screenshot", async () => {
    const author = await signUpUser(server);
    const otherUser = await signUpUser(server);
    const {body: upload} = await requestUpload(author, png, 'support');
    const ticket = {
      subject: 'Scanner',
      body: 'The preview is black.',
      imageUrl: upload.url,
    };

    expect(await otherUser.post('/support', ticket)).toMatchObject(
      buildErrorResponse(422, 'validation_failed', {
        fieldErrors: {imageUrl: {code: 'invalid_upload'}},
      }),
    );
    expect(
      await author.post('/support', {...ticket, subject: ' '}),
    ).toMatchObject(
      buildErrorResponse(422, 'validation_failed', {
        fieldErrors: {subject: {code: 'required'}},
      }),
    );
    expect(await author.post('/support', ticket)).toMatchObject({
      status: 201,
      body: {id: expect.any(String)},
    });
  });
});
