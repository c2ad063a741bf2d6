import {beforeAll, describe, expect, it} from 'vitest';
import {buildSample} from '../../dev/routeSamples';
import {PRIVATE_TEXT} from '../../dev/routeSamples/sampleScope';
import {CALLER_NAMES, outcomesByRoute} from './permissionTable';
import {listFields, replaceField} from './sampleFields';
import {routeCases, useSampleServer} from './sampleServer';

const {server, createScope, sendRecordedSample} = useSampleServer();
const INVITATION_ROUTES = ['POST /groups/join', 'POST /invitations/preview'];
const CALLER_CHANGING_ROUTES = [
  'POST /groups/join',
  'DELETE /me',
  'DELETE /groups/:id',
];

async function createFixture() {
  const scope = await createScope();
  const {admin, group} = scope;
  const revokedCard = await group.addCard();
  await admin.delete(`/memberships/${revokedCard.membershipId}`);
  return {
    scope,
    callers: {
      anonymous: server.anonymous,
      revokedCard,
      nonMember: await server.createUser(),
      foreignAdmin: (await server.createGroup()).admin,
      card: await group.addCard(),
      member: await group.addMember(),
      borrower: scope.member,
      admin,
    },
  };
}

let sharedFixture;
let foreignScope;
beforeAll(async () => {
  sharedFixture = await createFixture();
  await sharedFixture.scope.createReservation(['pickup']);
  foreignScope = await createScope();
});

it('has exactly one table entry for every route', () => {
  expect(Object.keys(outcomesByRoute).sort()).toEqual(
    routeCases.map(([routeKey]) => routeKey).sort(),
  );
});

describe.each(routeCases)('%s', (routeKey, route) => {
  it('gives each caller the outcome in the table, and discloses and writes nothing more', async () => {
    const {scope, callers} = CALLER_CHANGING_ROUTES.includes(routeKey)
      ? await createFixture()
      : sharedFixture;
    const outcomes = [];
    let sample;
    for (const callerName of CALLER_NAMES) {
      sample ??= await buildSample(route, scope);
      const {status, body, writtenTables} = await sendRecordedSample(
        route,
        sample,
        callers[callerName],
      );
      const isSuccess = status < 300;
      const isOutsider =
        CALLER_NAMES.indexOf(callerName) < CALLER_NAMES.indexOf('card') &&
        !INVITATION_ROUTES.includes(routeKey);
      const hiddenTexts = [
        isOutsider && PRIVATE_TEXT,
        scope.admin.email,
        scope.member.email,
      ].filter(text => text && text !== callers[callerName].email);

      outcomes.push(isSuccess ? 'ok' : status);
      expect(
        hiddenTexts.filter(text => JSON.stringify(body).includes(text)),
        callerName,
      ).toEqual([]);
      expect(isSuccess ? [] : writtenTables, callerName).toEqual([]);
      // Parsing drops every field that the schema does not declare.
      expect(
        isSuccess && route.response ? route.response.parse(body) : body,
      ).toEqual(body);
      sample = writtenTables.length > 0 ? undefined : sample;
    }
    expect(outcomes.join(' ')).toBe(outcomesByRoute[routeKey]);
  });
});

it("refuses another group's id in any one parameter, query or body field", async () => {
  const outcomes = [];
  for (const [routeKey, route] of routeCases.filter(
    ([, {permission, body, query, path}]) =>
      permission !== 'public' && (body || query || path.split(':').length > 2),
  )) {
    const sample = await buildSample(route, sharedFixture.scope);
    const foreignFields = listFields(
      await buildSample(route, foreignScope),
    ).filter(([keys]) => /(\bid|Ids?|Url|\.code)\b/.test(keys.join('.')));
    for (const [keys, value] of foreignFields) {
      const {status, writtenTables} = await sendRecordedSample(
        route,
        replaceField(sample, keys, value),
      );
      outcomes.push({
        field: `${routeKey} ${keys.join('.')}`,
        status,
        writtenTables,
      });
    }
  }
  expect(outcomes.map(({field}) => field)).toEqual(
    expect.arrayContaining([
      'POST /items body.folderId',
      'POST /reservation-batches body.items.1.itemId',
    ]),
  );
  // Unsharing from a group that does not list the item is a no-op.
  expect(
    outcomes.filter(
      ({status, writtenTables}) =>
        ![404, 422].includes(status) || writtenTables.length > 0,
    ),
  ).toEqual([
    {
      field: 'DELETE /items/:id/groups/:groupId params.groupId',
      status: 204,
      writtenTables: [],
    },
  ]);
});
