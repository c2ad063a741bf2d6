import {
  listEndValues,
  resolveEndValue,
} from '../../src/components/loans/loanEnds';
import {groupLoansIntoSections} from '../../src/components/loans/loanSections';
import {
  createPeriodDraft,
  getDraftPeriod,
} from '../../src/components/loans/periodDraft';
import {mergeSlots} from '../../src/components/loans/slots';

test('groupLoansIntoSections orders by section and keeps a batch contiguous', () => {
  const rows = groupLoansIntoSections([
    {id: 'a', status: 'reserved', batchId: 'batch'},
    {id: 'b', status: 'reserved', batchId: null},
    {id: 'c', status: 'returned_pending', batchId: null},
    {id: 'd', status: 'reserved', batchId: 'batch'},
    {id: 'e', status: 'overdue', batchId: null},
    {id: 'f', status: 'returned', batchId: null},
  ]);
  expect(
    rows.map(row => [row.id, row.sectionName, row.batchReservations?.length]),
  ).toEqual([
    ['e', 'overdue', 1],
    ['c', 'active', 1],
    ['a', 'upcoming', 2],
    ['d', undefined, undefined],
    ['b', undefined, 1],
  ]);
});

test('mergeSlots joins equal neighbours without mutating its input', () => {
  const slots = [
    {startTime: '09:00', endTime: '09:30', availableQty: 1},
    {startTime: '09:30', endTime: '10:00', availableQty: 1},
    {startTime: '10:00', endTime: '10:30', availableQty: 0},
  ];
  expect(mergeSlots(slots)).toEqual([
    {startTime: '09:00', endTime: '10:00', availableQty: 1},
    slots[2],
  ]);
  expect(slots[0].endTime).toBe('09:30');
});

test('an hourly proposal offers each slot end and replaces a selection outside it', () => {
  const proposal = {
    startDate: '2027-03-01',
    endDate: '2027-03-01',
    startTime: '22:30',
    endTime: '24:00',
  };
  expect(listEndValues(proposal)).toEqual(['23:00', '23:30', '24:00']);
  expect(resolveEndValue(proposal, '23:30')).toBe('23:30');
  expect(resolveEndValue(proposal, '2027-03-05')).toBe('24:00');
});

test.each([
  [{startDate: 'tomorrow'}, null],
  [{startDate: '2027-02-30'}, null],
  [
    {startDate: '2027-03-10', endDate: '2027-03-01'},
    {startDate: '2027-03-10', endDate: '2027-03-10'},
  ],
  [{startDate: '2027-03-10', startTime: '10:00', endTime: '10:15'}, null],
  [
    {startDate: '2027-03-10', startTime: '10:00', endTime: '11:00'},
    {date: '2027-03-10', startTime: '10:00', endTime: '11:00'},
  ],
])('the link parameters %j give the period %j', (params, expectedPeriod) => {
  expect(getDraftPeriod(createPeriodDraft(params))).toEqual(expectedPeriod);
});
