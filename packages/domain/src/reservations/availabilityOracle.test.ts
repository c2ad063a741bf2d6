import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {buildSchedule} from '../../../../test/support/schedules';
import {
  createScenarioArbitrary,
  TRANSITION_DATES,
} from '../../../../test/support/lendingScenarios';
import {getInterval} from '../time';
import {
  getAvailableQtyNow,
  isAvailable,
  listDayAvailability,
} from './availability';

// The oracle shares no code with the implementation. It labels every 15-minute slot
// with Intl, looks local times up in those labels, and adds quantities slot by slot.
const SLOT_MS = 15 * 60_000;
const SLOTS_PER_DAY = 96;
const MARGIN_DAYS = 12;

function shiftDate(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * SLOTS_PER_DAY * SLOT_MS)
    .toISOString()
    .slice(0, 10);
}

function createOracle(timeZone, transitionDate) {
  const origin = Date.parse(shiftDate(transitionDate, -MARGIN_DAYS));
  const formatter = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const labels = Array.from(
    {length: 2 * MARGIN_DAYS * SLOTS_PER_DAY},
    (_, index) => formatter.format(origin + index * SLOT_MS),
  );
  const findDayIndex = (date, dayCount) => {
    const shiftedDate = shiftDate(date, dayCount);
    return labels.findIndex(label => label >= shiftedDate);
  };

  function findTimeIndex(date, time, dayCount) {
    if (time === '24:00') {
      return findDayIndex(date, dayCount + 1);
    }
    if (labels[findDayIndex(date, 0)] === `${date} ${time}`) {
      return findDayIndex(date, dayCount);
    }
    const index = labels.indexOf(`${shiftDate(date, dayCount)} ${time}`);
    // A skipped time is 24 hours after the same time on the previous day.
    return index >= 0
      ? index
      : findTimeIndex(date, time, dayCount - 1) + SLOTS_PER_DAY;
  }

  function findRange(period, daysBefore = 0, daysAfter = 0) {
    return period.date
      ? [
          findTimeIndex(period.date, period.startTime, -daysBefore),
          findTimeIndex(period.date, period.endTime, daysAfter),
        ]
      : [
          findDayIndex(period.startDate, -daysBefore),
          findDayIndex(period.endDate, daysAfter + 1),
        ];
  }

  return ({
    stock,
    graceBefore,
    graceAfter,
    reservations,
    blockedRanges,
    now,
  }) => {
    const nowIndex = Math.floor((now - origin) / SLOT_MS);
    const freeCounts = labels.map(() => stock);
    for (const reservation of reservations.filter(
      ({status}) => status !== 'returned' && status !== 'cancelled',
    )) {
      const [start, end] = findRange(reservation, graceBefore, graceAfter);
      const isLate =
        ['on_loan', 'overdue', 'returned_pending'].includes(
          reservation.status,
        ) && findRange(reservation)[1] <= nowIndex;
      const countedEnd = isLate
        ? findDayIndex(labels[nowIndex].slice(0, 10), graceAfter + 1)
        : end;
      for (let index = start; index < countedEnd; index++) {
        freeCounts[index] = Math.max(freeCounts[index] - reservation.qty, 0);
      }
    }
    blockedRanges.forEach(period => freeCounts.fill(0, ...findRange(period)));
    return {
      currentQty: freeCounts[nowIndex],
      getMinimumQty: period =>
        Math.min(...freeCounts.slice(...findRange(period))),
    };
  };
}

describe('availability', () => {
  it.each(TRANSITION_DATES)(
    'agrees with a slot counter in %s around %s',
    (timeZone, transitionDate) => {
      const countSlots = createOracle(timeZone, transitionDate);
      fc.assert(
        fc.property(
          createScenarioArbitrary(timeZone, transitionDate),
          ({requestedPeriod, ...scenario}) => {
            const schedule = buildSchedule({...scenario, timeZone});
            const {currentQty, getMinimumQty} = countSlots(scenario);
            expect(getAvailableQtyNow(schedule)).toBe(currentQty);

            const interval = getInterval(requestedPeriod, timeZone);
            const maximumQty = getMinimumQty(requestedPeriod);
            expect(isAvailable(schedule, interval, maximumQty)).toBe(true);
            expect(isAvailable(schedule, interval, maximumQty + 1)).toBe(false);

            const days = listDayAvailability(schedule, {
              startDate: shiftDate(transitionDate, -6),
              endDate: shiftDate(transitionDate, 8),
            });
            expect(days.map(day => day.availableQty)).toEqual(
              days.map(({date}) =>
                getMinimumQty({startDate: date, endDate: date}),
              ),
            );
          },
        ),
        {seed: 2027, numRuns: 300},
      );
    },
  );
});
