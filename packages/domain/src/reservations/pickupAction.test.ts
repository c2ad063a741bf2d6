import {expect, it} from 'vitest';
import {buildState} from '../../../../test/support/schedules';
import {
  buildDays,
  buildHours,
  getTimestamp,
} from '../../../../test/support/periods';
import {listReservationActions} from './actions';

it.each([
  [buildDays(5), true],
  [{...buildDays(5), fee: 200}, false],
  [{...buildDays(1), fee: 200}, true],
  [buildHours(5, '14:00', '15:00'), false],
  [{...buildHours(1, '14:00', '15:00'), fee: 200}, true],
])('on day 1, offers pickup of %o: %s', (fields, expected) => {
  const actions = listReservationActions({
    reservation: buildState(fields),
    item: {},
    access: {isOwn: true},
    now: Date.parse(getTimestamp(1)),
  });
  expect(actions.includes('pickup')).toBe(expected);
});
