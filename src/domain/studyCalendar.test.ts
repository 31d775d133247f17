import { buildCalendarMonth, getStreakStatus } from './studyCalendar';

const PROGRESS = {
  today: '2027-01-02',
  studyDays: ['2026-12-20', '2026-12-31', '2027-01-01', '2027-01-02'],
  currentStreak: 3,
  longestStreak: 3,
};

const findDayNumbers = ({ weeks }, property) =>
  weeks
    .flat()
    .filter((day) => day.isInMonth && day[property])
    .map(({ date }) => date.getDate());

test('weeks start on Monday', () => {
  const [firstWeek] = buildCalendarMonth(PROGRESS, 0).weeks;

  expect(firstWeek.map(({ date }) => date.getDate())).toEqual([28, 29, 30, 31, 1, 2, 3]);
});

test('an earlier month marks its study days', () => {
  expect(findDayNumbers(buildCalendarMonth(PROGRESS, -1), 'isStudied')).toEqual([20, 31]);
});

test('the streak continues across the start of a month', () => {
  expect(findDayNumbers(buildCalendarMonth(PROGRESS, -1), 'isInStreak')).toEqual([31]);
  expect(findDayNumbers(buildCalendarMonth(PROGRESS, 0), 'isInStreak')).toEqual([1, 2]);
});

test('a broken streak marks no day', () => {
  const month = buildCalendarMonth({ ...PROGRESS, today: '2027-01-09', currentStreak: 0 }, 0);

  expect(findDayNumbers(month, 'isInStreak')).toEqual([]);
});

test('the calendar runs from the first study month to the current month', () => {
  expect(buildCalendarMonth(PROGRESS, 0)).toMatchObject({ hasPrevious: true, hasNext: false });
  expect(buildCalendarMonth(PROGRESS, -1)).toMatchObject({ hasPrevious: false, hasNext: true });
});

test.each([
  ['record', {}],
  ['best', { longestStreak: 9 }],
  ['atRisk', { today: '2027-01-03' }],
  ['best', { today: '2027-01-09', currentStreak: 0 }],
])('the streak status is %s for %j', (expectedStatus, overrides) => {
  expect(getStreakStatus({ ...PROGRESS, ...overrides })).toBe(expectedStatus);
});
