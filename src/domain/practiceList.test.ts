import { buildPracticeRows } from './practiceList';

const createEntries = (dates) => dates.map((date, index) => ({ date, isToday: index === 0 }));

test('past entries are grouped by month', () => {
  const rows = buildPracticeRows(
    createEntries(['2027-01-02', '2027-01-01', '2026-12-31', '2026-12-30']),
  );

  expect(rows).toMatchObject([
    { month: '2027-01', entryCount: 1 },
    { key: '2027-01-01', isFirst: true, isLast: true },
    { month: '2026-12', entryCount: 2 },
    { key: '2026-12-31', isFirst: true, isLast: false },
    { key: '2026-12-30', isFirst: false, isLast: true },
  ]);
});

test('today’s entry is not a row', () => {
  expect(buildPracticeRows(createEntries(['2027-01-02']))).toEqual([]);
});
