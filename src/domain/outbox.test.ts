import { applyToReviewItems, applyToReviewSummary } from './outbox';

const createAttempt = (isCorrect) => ({ type: 'attempt', isCorrect, attempt: { questionId: 'q' } });
const createChange = (reason) => ({ type: 'review', questionId: 'q', reason });

test.each([
  ['a wrong answer adds an item', null, [createAttempt(false)], 'wrong'],
  ['a correct answer adds no item', null, [createAttempt(true)], null],
  ['a correct answer keeps an item', 'wrong', [createAttempt(true)], 'wrong'],
  ['"wrong" replaces "lucky"', 'lucky', [createAttempt(false)], 'wrong'],
  ['"lucky" does not replace "wrong"', 'wrong', [createChange('lucky')], 'wrong'],
  ['a later removal wins', null, [createAttempt(false), createChange(null)], null],
  ['a later addition wins', 'wrong', [createChange(null), createChange('lucky')], 'lucky'],
])('%s', (_name, storedReason, entries, expectedReason) => {
  const createSummary = (reason) => (reason ? [{ questionId: 'q', reason }] : []);

  expect(applyToReviewSummary(createSummary(storedReason), entries)).toEqual(
    createSummary(expectedReason),
  );
});

test('an undone removal keeps the item at its index in the list', () => {
  const items = ['q', 'r'].map((questionId) => ({ questionId, reason: 'wrong', dueInDays: 2 }));

  expect(applyToReviewItems(items, [createChange(null), createChange('wrong')])).toEqual(items);
});
