import { fillBlank, splitDialogue, splitWords } from '@/domain/sentence';

test('fillBlank inserts the replacement literally', () => {
  expect(fillBlank('It costs ___.', '$$5')).toBe('It costs $$5.');
});

test('splitWords keeps punctuation attached to words and to the blank', () => {
  expect(splitWords('"Really?"  "So ___."')).toEqual(['"Really?"', '"So', '___."']);
});

test('splitDialogue starts a line for each speaker', () => {
  expect(splitDialogue('"Ready?" "Not ___."')).toEqual(['"Ready?"', '"Not ___."']);
});

test('splitDialogue leaves a quotation inside a sentence on its line', () => {
  expect(splitDialogue('He said, "I ___ go," and left.')).toHaveLength(1);
});
