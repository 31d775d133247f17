import { buildReviewRows, sortByDueDate } from './reviewList';

const CHAPTERS = [{ id: 'tense' }, { id: 'voice' }, { id: 'modals' }];

const createItem = (questionId, chapterId, dueInDays = 0) => ({
  questionId,
  dueInDays,
  question: { kind: chapterId ? 'topic' : 'daily', chapterId },
});

const getKeys = (items) => buildReviewRows(items, CHAPTERS).map(({ key }) => key);

test('due items sort first, and ties keep their order', () => {
  const items = [createItem('a', null, 3), createItem('c', null), createItem('b', null)];

  expect(sortByDueDate(items).map(({ questionId }) => questionId)).toEqual(['c', 'b', 'a']);
});

test('groups follow the chapter order and omit chapters without items', () => {
  expect(getKeys([createItem('a', 'modals'), createItem('b', 'tense')])).toEqual([
    'group-tense',
    'item-b',
    'group-modals',
    'item-a',
  ]);
});

test('daily questions form the last group', () => {
  expect(getKeys([createItem('a', null), createItem('b', 'voice')])).toEqual([
    'group-voice',
    'item-b',
    'group-daily',
    'item-a',
  ]);
});

test('a group lists its due items first', () => {
  expect(getKeys([createItem('a', 'tense', 2), createItem('b', 'tense')])).toEqual([
    'group-tense',
    'item-b',
    'item-a',
  ]);
});
