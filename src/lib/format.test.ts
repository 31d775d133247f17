import { formatDate, formatMinutesAndSeconds, formatSeconds } from '@/lib/format';

test.each([
  ['ja', '1月21日（木）'],
  ['en', 'Thu, Jan 21'],
])('formats a calendar date in %s', (locale, expectedText) => {
  expect(formatDate('2027-01-21', 'monthDayWeekday', locale)).toBe(expectedText);
});

test('formats an answer time with one decimal', () => {
  expect(formatSeconds(3240)).toBe('3.2');
});

test('pads the seconds of a duration', () => {
  expect(formatMinutesAndSeconds(125)).toBe('2:05');
});
