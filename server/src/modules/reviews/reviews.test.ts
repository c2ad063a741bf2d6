import {expect, test} from 'vitest';
import {requireSuccess} from '../../../../dev/apiClient';
import {createLendingFixture} from '../../../../test/support/lending';
import {formatOutcome} from '../../../../test/support/outcomes';
import {buildDays} from '../../../../test/support/periods';
import {fetchAllRows} from '../../../../test/support/pages';
import {useTestServer} from '../../../../test/support/useTestServer';

const server = useTestServer();

async function createReviewFixture() {
  const fixture = await createLendingFixture(server, {stock: 10});
  const path = `/items/${fixture.item.id}/reviews`;
  const requestReview = (client, fields = {}) =>
    client.post(path, {
      groupId: fixture.group.id,
      rating: 5,
      text: 'Sturdy',
      ...fields,
    });
  return {
    ...fixture,
    requestReview,
    /** Borrows and returns the item as client, then reviews it. */
    async createReview(client, fields = {}) {
      await requireSuccess(
        fixture.requestAction(
          await fixture.createLoan({}, client),
          'return',
          client,
        ),
      );
      return requireSuccess(requestReview(client, fields));
    },
    listReviews: (client, groupId = fixture.group.id) =>
      fetchAllRows(client, path, {groupId, limit: 2}),
    fetchSummary: (client, groupId = fixture.group.id) =>
      requireSuccess(client.get(`${path}/summary?groupId=${groupId}`)),
  };
}

test("a review requires the author's own picked-up loan", async () => {
  const {
    admin,
    member,
    createReservation,
    requestAction,
    requestReview,
    fetchSummary,
  } = await createReviewFixture();
  const reservation = await createReservation(buildDays(1));
  expect(formatOutcome(await requestReview(member))).toBe(
    '403 review_requires_loan',
  );
  expect(await fetchSummary(member)).toEqual({
    averageRating: null,
    reviewCount: 0,
    canReview: false,
    ownReview: null,
  });

  await requireSuccess(requestAction(reservation, 'pickup'));
  expect((await fetchSummary(member)).canReview).toBe(true);
  expect(formatOutcome(await requestReview(member))).toBe('201');
  expect(formatOutcome(await requestReview(admin))).toBe(
    '403 review_requires_loan',
  );
  expect(formatOutcome(await requestReview(await server.createUser()))).toBe(
    '404 not_found',
  );
});

test('a card reads reviews and cannot write one, even after a loan', async () => {
  const {group, member, createLoan, createReview, requestReview, fetchSummary} =
    await createReviewFixture();
  const card = await group.addCard();
  await createReview(member);
  await createLoan({}, card);
  expect(formatOutcome(await requestReview(card))).toBe('403 forbidden');
  expect(await fetchSummary(card)).toMatchObject({
    reviewCount: 1,
    canReview: false,
  });
});

test('concurrent and later posts by one user edit one review', async () => {
  const {member, createLoan, requestReview, listReviews, fetchSummary} =
    await createReviewFixture();
  await createLoan();
  const responses = await Promise.all(
    [3, 4, 5].map(rating => requestReview(member, {rating})),
  );
  const edited = await requireSuccess(
    requestReview(member, {rating: 2, text: 'Wobbles'}),
  );

  expect(responses.map(({body}) => body.id)).toEqual([
    edited.id,
    edited.id,
    edited.id,
  ]);
  expect(await listReviews(member)).toMatchObject([
    {rating: 2, text: 'Wobbles', authorName: 'Mina', isOwn: true},
  ]);
  expect(await fetchSummary(member)).toEqual({
    averageRating: 2,
    reviewCount: 1,
    canReview: true,
    ownReview: edited,
  });
});

test('a removed review loses its text and rating, leaves the average and cannot be posted again', async () => {
  const {
    group,
    admin,
    member,
    createReview,
    requestReview,
    listReviews,
    fetchSummary,
  } = await createReviewFixture();
  const otherMember = await group.addMember();
  await createReview(admin, {rating: 5});
  await createReview(otherMember, {rating: 4});
  const {id} = await createReview(member, {rating: 1, text: 'Rude text'});
  expect((await fetchSummary(admin)).averageRating).toBeCloseTo(10 / 3);

  expect((await otherMember.delete(`/reviews/${id}`)).status).toBe(403);
  expect((await admin.delete(`/reviews/${id}`)).status).toBe(204);
  await requireSuccess(member.delete(`/reviews/${id}`));

  expect(formatOutcome(await requestReview(member))).toBe('403 review_removed');
  expect(await fetchSummary(member)).toMatchObject({
    averageRating: 4.5,
    reviewCount: 2,
    canReview: false,
  });
  const reviews = await listReviews(otherMember);
  expect(reviews).toHaveLength(3);
  expect(reviews.filter(review => review.isRemoved)).toMatchObject([
    {id, rating: null, text: null},
  ]);
});

test('an author can delete a review and write another', async () => {
  const {member, createReview, requestReview, listReviews} =
    await createReviewFixture();
  const {id} = await createReview(member);
  await requireSuccess(member.delete(`/reviews/${id}`));
  expect(await listReviews(member)).toEqual([]);
  expect((await requestReview(member, {text: undefined})).body).toMatchObject({
    rating: 5,
    text: '',
  });
});

test('a review of a shared item is listed only in the group where it was last saved', async () => {
  const {
    group,
    admin,
    member,
    item,
    createReview,
    requestReview,
    listReviews,
    fetchSummary,
  } = await createReviewFixture();
  const otherGroup = await server.createGroup({admin});
  await otherGroup.addMember(member);
  await requireSuccess(
    admin.patch(`/items/${item.id}`, {groupIds: [group.id, otherGroup.id]}),
  );
  const review = await createReview(member);
  expect(await listReviews(member, otherGroup.id)).toEqual([]);
  expect(await fetchSummary(member, otherGroup.id)).toMatchObject({
    reviewCount: 0,
    ownReview: {groupId: group.id},
  });

  await requireSuccess(requestReview(member, {groupId: otherGroup.id}));
  expect(await listReviews(member, otherGroup.id)).toMatchObject([
    {id: review.id},
  ]);
  expect(await listReviews(member)).toEqual([]);
});

test('returns 422 for a rating outside 1 to 5 and for text over 1000 characters', async () => {
  const {member, createLoan, requestReview} = await createReviewFixture();
  await createLoan();
  for (const fields of [
    {rating: 0},
    {rating: 6},
    {rating: 4.5},
    {rating: '5'},
    {text: 'a'.repeat(1001)},
  ]) {
    const {status, body} = await requestReview(member, fields);
    expect([status, Object.keys(body.error.fieldErrors)]).toEqual([
      422,
      Object.keys(fields),
    ]);
  }
});

test('deleting an account or a group deletes its reviews', async () => {
  const {group, admin, member, createReview, listReviews} =
    await createReviewFixture();
  await createReview(member);
  await createReview(admin);

  await requireSuccess(member.delete('/me'));
  expect(await listReviews(admin)).toMatchObject([{authorName: 'Group admin'}]);
  await requireSuccess(admin.delete(`/groups/${group.id}`));
  expect(
    await server.queryRows('select from reviews where group_id = $1', [
      group.id,
    ]),
  ).toEqual([]);
});
