import {MAX_UPLOAD_BYTES} from '@lendcrate/domain';
import {expect, expectNoAxeViolations, openAs, test} from './fixtures';
import {buildImageFile, expectImageWidth, pickImages} from './images';
import {getButton} from './controls';

test('Support at the top right of Home mails a ticket with a screenshot, after refusing invalid input', async ({
  page,
  server,
}) => {
  const group = await server.createGroup();
  const imageField = page.getByRole('group', {name: 'Screenshot'});
  const screenshot = await buildImageFile();
  await openAs(page, group.admin, `groups/${group.id}`);
  await expect(getButton(page, 'Add your first item')).toBeVisible();
  const {x, y, width} = await getButton(page, 'Support').boundingBox();
  expect(y).toBeLessThan(20);
  expect(page.viewportSize().width - x - width).toBeLessThan(20);
  await getButton(page, 'Support').click();

  await getButton(page, 'Send').click();
  await expect(page.getByText('This is required.')).toHaveCount(2);
  await page
    .getByRole('textbox', {name: 'Subject'})
    .fill('The scanner stays dark');
  await page
    .getByRole('textbox', {name: 'What happened?'})
    .fill('The preview is black.');

  await pickImages(page, {...screenshot, buffer: Buffer.from('not an image')});
  await expect(imageField.getByRole('alert')).toContainText(
    'isn’t a photo we can read',
  );
  await pickImages(page, {
    ...screenshot,
    buffer: Buffer.alloc(MAX_UPLOAD_BYTES + 1),
  });
  await expect(imageField.getByRole('alert')).toContainText('up to 15 MB');

  await page.route('**/uploads', route => route.abort(), {times: 1});
  await pickImages(page, screenshot);
  await getButton(page, 'Retry').click();
  await getButton(page, 'Remove photo 1').click();
  await pickImages(page, screenshot);
  await expectImageWidth(getButton(page, 'View photo 1'), 400);
  await expect(getButton(page, 'Add photo')).toBeHidden();
  await expectNoAxeViolations(page);

  await getButton(page, 'Send').click();
  await expect(
    page.getByRole('heading', {name: 'Your message was sent'}),
  ).toBeVisible();
  const [mail] = await server.listMails(server.context.config.supportEmail);
  expect(mail).toMatchObject({
    subject: '[Lendcrate support] The scanner stays dark',
    text: expect.stringContaining('The preview is black.'),
    attachmentNames: ['screenshot.jpg'],
  });
  await getButton(page, 'Done').click();
  await expect(page.getByRole('tab', {name: 'Film club'})).toBeVisible();
});
