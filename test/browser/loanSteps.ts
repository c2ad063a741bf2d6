import {requireSuccess} from '../../dev/apiClient';
import {expect} from './fixtures';

export function getButton(scope, name) {
  return scope.getByRole('button', {name, exact: true});
}

export function getLoanRow(page, itemName) {
  return page.getByRole('group', {name: itemName, exact: true});
}

/** dayOfMonth is in March 2027, the month of START_TIME. */
export function getCalendarDay(page, dayOfMonth) {
  return page.getByRole('button', {
    name: new RegExp(`\\b${dayOfMonth} March 2027`),
  });
}

export async function selectDays(page, firstDay, lastDay) {
  await getCalendarDay(page, firstDay).click();
  await getCalendarDay(page, lastDay).click();
}

export async function selectOption(page, fieldLabel, optionName) {
  await page.getByRole('button', {name: `${fieldLabel}:`}).click();
  await page
    .getByRole('dialog', {name: fieldLabel})
    .getByRole('radio', {name: optionName})
    .click();
}

export async function selectTab(page, name) {
  await page.getByRole('tab', {name}).click();
}

export async function typeCode(page, code) {
  const field = page.getByRole('textbox', {name: 'Type a code'});
  await field.fill(code);
  await field.press('Enter');
}

export async function expectToast(page, text) {
  await expect(page.getByRole('status').filter({hasText: text})).toBeVisible();
}

export async function expectAlert(scope, text) {
  await expect(scope.getByRole('alert').filter({hasText: text})).toBeVisible();
}

/** Reserves days of March 2027 through the API, then applies transitions in order. */
export async function createReservation(
  borrower,
  item,
  [firstDay, lastDay],
  ...transitions
) {
  const formatDate = day => `2027-03-${String(day).padStart(2, '0')}`;
  const reservation = await requireSuccess(
    borrower.post('/reservations', {
      itemId: item.id,
      groupId: item.ownerGroupId,
      startDate: formatDate(firstDay),
      endDate: formatDate(lastDay),
    }),
  );
  for (const transition of transitions) {
    await requireSuccess(
      borrower.post(`/reservations/${reservation.id}/${transition}`),
    );
  }
  return reservation;
}

export async function listReservations(borrower) {
  return (await requireSuccess(borrower.get('/reservations'))).data;
}
