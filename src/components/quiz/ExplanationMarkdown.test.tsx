import { render, screen } from '@testing-library/react-native';

import { ExplanationMarkdown } from '@/components/quiz/ExplanationMarkdown';
import { FONT_FAMILIES } from '@/lib/fonts';

test('parses emphasis that touches Japanese punctuation', () => {
  render(<ExplanationMarkdown markdown="これは**「強調」**です" />);

  expect(screen.getByText('「強調」')).toHaveStyle({ fontFamily: FONT_FAMILIES.ja.bold });
});

test('sets inline code in the English typeface', () => {
  render(<ExplanationMarkdown markdown="`will` を使う" />);

  expect(screen.getByText('will')).toHaveStyle({ fontFamily: FONT_FAMILIES.en.bold });
});

test.each(['(c) が正しい', '<b>タグ</b>'])('shows "%s" as written', (markdown) => {
  render(<ExplanationMarkdown markdown={markdown} />);

  expect(screen.getByText(markdown)).toBeOnTheScreen();
});
