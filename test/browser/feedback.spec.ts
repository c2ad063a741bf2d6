import {requireSuccess} from '../../dev/apiClient';
import {createLendingFixture} from '../support/lending';
import {getButton} from './controls';
import {expect, expectNoAxeViolations, openAs, test} from './fixtures';

const getCard = (page, name) => page.getByRole('group', {name, exact: true});
const getPosts = (page, cardName) =>
  getCard(page, cardName).getByRole('listitem');

async function deletePost(page, buttonName) {
  await page.getByRole('button', {name: buttonName}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();
}

async function postComment(page, text) {
  await page.getByRole('textbox', {name: 'Add a comment'}).fill(text);
  await page.getByRole('button', {name: 'Post'}).click();
  await expect(getPosts(page, 'Comments').first()).toContainText(text);
}

test('acceptance check 11: members see "Removed by admin" after an admin deletes a comment', async ({
  page,
  server,
}) => {
  const {group, admin, member, item} = await createLendingFixture(server);
  const path = `items/${item.id}`;
  await openAs(page, member, path);
  await postComment(page, 'Buy my old tripod instead');

  await openAs(page, admin, path);
  await deletePost(page, 'Delete comment by Mina');
  await expect(getPosts(page, 'Comments')).toHaveText([/Removed by admin/]);

  await openAs(page, await group.addMember('Omar'), path);
  await expect(getPosts(page, 'Comments')).toHaveText([/Removed by admin/]);
  await expect(page.getByText('Buy my old tripod instead')).toHaveCount(0);
});

test('a card pages through comments and can delete only its own', async ({
  page,
  server,
}) => {
  const {group, member, item} = await createLendingFixture(server);
  for (let index = 1; index <= 11; index++) {
    await requireSuccess(
      member.post(`/items/${item.id}/comments`, {
        groupId: group.id,
        text: `Tip ${index}`,
      }),
    );
  }
  await openAs(page, await group.addCard(), `items/${item.id}`);
  await expect(getPosts(page, 'Comments')).toHaveCount(10);
  await getCard(page, 'Comments')
    .getByRole('button', {name: 'Show more'})
    .click();
  await expect(getPosts(page, 'Comments')).toHaveCount(11);

  await postComment(page, 'Wrong item, sorry');
  await expect(page.getByRole('button', {name: /^Delete/})).toHaveCount(1);
  await deletePost(page, 'Delete your comment');
  await expect(getPosts(page, 'Comments')).toHaveCount(11);
  await expect(getPosts(page, 'Comments').first()).toContainText('Tip 11');
});

test('a borrower writes and edits a review, and an admin removes it from the average', async ({
  page,
  server,
}) => {
  const {group, admin, member, item, createLoan} = await createLendingFixture(
    server,
    {stock: 2},
  );
  await createLoan({}, admin);
  await requireSuccess(
    admin.post(`/items/${item.id}/reviews`, {
      groupId: group.id,
      rating: 5,
      text: 'Sturdy',
    }),
  );
  const reviews = getCard(page, 'Reviews');
  const averageRating = reviews.getByRole('img').first();

  await openAs(page, member, `items/${item.id}`);
  await expect(reviews).toContainText('1 review');
  await expect(getButton(reviews, 'Write a review')).toBeHidden();
  await createLoan();
  await page.reload();

  await getButton(reviews, 'Write a review').click();
  await reviews.getByRole('textbox').fill('A little heavy');
  await getButton(reviews, 'Save review').click();
  await expect(reviews.getByRole('alert')).toHaveText(
    'Choose how many stars to give.',
  );
  await reviews.getByRole('radio', {name: '4 stars'}).click();
  await expectNoAxeViolations(page);
  await getButton(reviews, 'Save review').click();
  await expect(averageRating).toHaveAccessibleName('4.5 out of 5 stars');

  await getButton(reviews, 'Edit your review').click();
  await expect(reviews.getByRole('textbox')).toHaveValue('A little heavy');
  await reviews.getByRole('radio', {name: '1 star'}).click();
  await getButton(reviews, 'Save review').click();
  await expect(averageRating).toHaveAccessibleName('3 out of 5 stars');
  await expect(getPosts(page, 'Reviews')).toHaveText([
    /A little heavy/,
    /Sturdy/,
  ]);

  await openAs(page, admin, `items/${item.id}`);
  await deletePost(page, 'Delete review by Mina');
  await expect(getPosts(page, 'Reviews')).toHaveText([
    /Removed by admin/,
    /Sturdy/,
  ]);
  await expect(averageRating).toHaveAccessibleName('5 out of 5 stars');
});
