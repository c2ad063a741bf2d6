import {buildCardUrl, buildItemUrl} from '@lendcrate/domain';
import {describe, expect, test} from 'vitest';
import {requireSuccess} from '../../../../dev/apiClient';
import {decodePdfCodes} from '../../../../test/support/pdf';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();

const requestLabels = (group, body = {}) =>
  group.admin.post(`/groups/${group.id}/label-sheets`, body);
const requestCards = (group, body = {}) =>
  group.admin.post(`/groups/${group.id}/card-sheets`, body);
const decodeResponse = async request =>
  decodePdfCodes(await requireSuccess(request));
const listItemUrls = (...items) =>
  items.map(item => buildItemUrl(server.url, item.qrCode)).sort();
const listCardUrls = (...cards) =>
  cards.map(card => buildCardUrl(server.url, card.cardToken)).sort();

describe('label sheets', () => {
  test('prints a selection, a folder with its subfolders, or every listed item', async () => {
    const group = await server.createGroup();
    const createFolder = fields =>
      requireSuccess(group.admin.post(`/groups/${group.id}/folders`, fields));
    const cameras = await createFolder({name: 'Cameras'});
    const lenses = await createFolder({name: 'Lenses', parentId: cameras.id});
    const tripod = await group.createItem();
    const camera = await group.createItem({
      name: 'Camera',
      folderId: cameras.id,
    });
    const lens = await group.createItem({name: 'Lens', folderId: lenses.id});
    const archived = await group.createItem({
      name: 'Flash',
      folderId: cameras.id,
    });
    await requireSuccess(group.admin.delete(`/items/${archived.id}`));

    expect(
      await decodeResponse(
        requestLabels(group, {itemIds: [tripod.id, tripod.id], copyCount: 3}),
      ),
    ).toEqual(listItemUrls(tripod, tripod, tripod));
    expect(
      await decodeResponse(requestLabels(group, {folderId: cameras.id})),
    ).toEqual(listItemUrls(camera, lens));
    expect(
      await decodeResponse(
        requestLabels(group, {paperSize: 'letter', startPosition: 30}),
      ),
    ).toEqual(listItemUrls(tripod, camera, lens));
  });

  test('splits more than 1,000 labels into parts, in name order', async () => {
    const group = await server.createGroup();
    const lastItem = await group.createItem({name: 'Zither'});
    for (let index = 0; index < 50; index++) {
      await group.createItem({name: `Book ${index}`});
    }

    expect(await requestLabels(group, {copyCount: 20})).toMatchObject({
      status: 422,
      body: {
        error: {
          code: 'print_limit_exceeded',
          details: {maximum: 1000, partCount: 2},
        },
      },
    });
    expect(
      await decodeResponse(
        requestLabels(group, {copyCount: 20, partNumber: 2}),
      ),
    ).toEqual(listItemUrls(...Array(20).fill(lastItem)));
    expect(
      (await requestLabels(group, {partNumber: 2 ** 31 - 1})).body.error.code,
    ).toBe('empty_print_selection');
  });

  test('isPerUnit prints stock labels per item, at most 100, and continues an item in the next part', async () => {
    const group = await server.createGroup();
    const zither = await group.createItem({name: 'Zither', stock: 2});
    const tripod = await group.createItem({name: 'Tripod', stock: 5});
    await group.createItem({name: 'Cable', stock: 98});
    for (let index = 0; index < 9; index++) {
      await group.createItem({name: `Battery ${index}`, stock: 500});
    }

    expect(
      (await requestLabels(group, {isPerUnit: true})).body.error.details,
    ).toEqual({maximum: 1000, partCount: 2});
    expect(
      await decodeResponse(
        requestLabels(group, {isPerUnit: true, partNumber: 2}),
      ),
    ).toEqual(listItemUrls(tripod, tripod, tripod, zither, zither));
  });

  test.each([
    ['startPosition', 22],
    ['startPosition', 0],
    ['copyCount', 101],
    ['paperSize', 'a3'],
    ['itemIds', []],
    ['locale', 'xx'],
  ])('returns 422 for %s %j', async (field, value) => {
    const {status, body} = await requestLabels(await server.createGroup(), {
      [field]: value,
    });
    expect(status).toBe(422);
    expect(body.error.fieldErrors).toHaveProperty(field);
  });
});

test('a card sheet has the current token of each active card', async () => {
  const group = await server.createGroup();
  const kept = await group.addCard('Mia');
  const lost = await group.addCard('Noah');
  const revoked = await group.addCard('Ava');
  const replacement = await requireSuccess(
    group.admin.post(`/cards/${lost.membershipId}/replace`),
  );
  await requireSuccess(
    group.admin.delete(`/memberships/${revoked.membershipId}`),
  );

  const {headers, body} = await requestCards(group);
  expect(headers.get('Content-Type')).toBe('application/pdf');
  expect(headers.get('Cache-Control')).toBe('no-store');
  expect(await decodePdfCodes(body)).toEqual(listCardUrls(kept, replacement));
  expect(
    await decodeResponse(
      requestCards(group, {membershipIds: [kept.membershipId]}),
    ),
  ).toEqual(listCardUrls(kept));
});

test('returns 404 for an item or a card of another group', async () => {
  const group = await server.createGroup();
  const otherGroup = await server.createGroup();
  const itemIds = [
    (await group.createItem()).id,
    (await otherGroup.createItem()).id,
  ];
  const membershipIds = [(await otherGroup.addCard()).membershipId];

  expect((await requestLabels(group, {itemIds})).status).toBe(404);
  expect((await requestCards(group, {membershipIds})).status).toBe(404);
});

test.each(['label-sheets', 'card-sheets'])(
  '%s needs the admin role and at least one entry',
  async resource => {
    const group = await server.createGroup();
    const path = `/groups/${group.id}/${resource}`;

    expect((await group.admin.post(path)).body.error.code).toBe(
      'empty_print_selection',
    );
    expect((await (await group.addMember()).post(path)).status).toBe(403);
    expect((await (await group.addCard()).post(path)).status).toBe(403);
    expect((await (await server.createUser()).post(path)).status).toBe(404);
  },
);
