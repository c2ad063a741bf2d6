import {requireSuccess} from '../../dev/apiClient';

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
