import { getDayPeriod, isCarriedOver } from './dates';

test.each([
  [3, 'evening'],
  [4, 'morning'],
  [11, 'afternoon'],
  [18, 'evening'],
])('hour %i is in the %s', (hour, expectedPeriod) => {
  expect(getDayPeriod(new Date(2027, 0, 21, hour))).toBe(expectedPeriod);
});

test('a daily question is carried over from midnight JST', () => {
  expect(isCarriedOver('2027-01-21', new Date('2027-01-21T14:59:59Z'))).toBe(false);
  expect(isCarriedOver('2027-01-21', new Date('2027-01-21T15:00:00Z'))).toBe(true);
});
