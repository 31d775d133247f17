import { preventWordBreaks, splitClauses } from './lineBreaks';

test('the words of a "・" list are joined', () => {
  expect(preventWordBreaks('第13章 否定・倒置')).toBe('第13章 否\u2060定・倒\u2060置');
});

test('a title without a list is unchanged', () => {
  expect(preventWordBreaks('形容詞と副詞')).toBe('形容詞と副詞');
});

test('a clause keeps the punctuation that ends it', () => {
  expect(splitClauses('「え、本当？」「はい。」')).toEqual(['「え、', '本当？」', '「はい。」']);
});
