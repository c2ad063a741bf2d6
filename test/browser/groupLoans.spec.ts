import {expect, expectNoAxeViolations, openAs, test} from './fixtures';
import {createReservation, getLoanRow} from './loanSteps';
import {getButton, selectOption, selectTab} from './controls';

test("an admin opens an item's loan history and filters by borrower", async ({
  page,
  server,
}) => {
  const group = await server.createGroup();
  const atlas = await group.createItem({name: 'Atlas'});
  const globe = await group.createItem({name: 'Globe'});
  const member = await group.addMember('Mina');
  const card = await group.addCard('Desk 1');
  await createReservation(member, atlas, [1, 2], 'pickup', 'return');
  await createReservation(card, atlas, [1, 2], 'pickup', 'return');
  await createReservation(card, globe, [1, 2], 'pickup', 'return');
  await createReservation(member, globe, [1, 2], 'pickup');
  await openAs(page, group.admin, `items/${atlas.id}`);

  await getButton(page, 'Loan history').click();
  await expect(getLoanRow(page, 'Atlas')).toHaveCount(2);
  await expect(getLoanRow(page, 'Globe')).toHaveCount(0);

  await selectOption(page, 'Borrower', 'Desk 1');
  await expect(getLoanRow(page, 'Atlas')).toHaveText([/Desk 1/]);
  await expectNoAxeViolations(page);
  await getButton(page, 'Show every item, not only Atlas').click();
  await expect(getLoanRow(page, 'Globe')).toHaveText([/Desk 1/]);

  await selectTab(page, 'On loan');
  await expect(page.getByText('No loans match')).toBeVisible();
  await page.reload();
  await getButton(page, 'Clear filters').click();
  await expect(getLoanRow(page, 'Globe')).toHaveText([/Mina/]);

  await page.goto(`/app/items/${globe.id}`);
  await getButton(page, 'Loan history').click();
  await expect(page.getByRole('tab', {selected: true})).toHaveText('On loan1');
});
