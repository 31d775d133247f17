import { render, screen } from '@testing-library/react-native';

import { SentenceText } from '@/components/question/SentenceText';

const SENTENCE = 'Call me when you ___.';

test('a screen reader hears one English sentence with the blank as a word', () => {
  render(<SentenceText sentence={SENTENCE} variant="question" />);

  expect(screen.getByLabelText('Call me when you blank.')).toHaveProp(
    'accessibilityLanguage',
    'en',
  );
});

test('a screen reader does not stop at single words', () => {
  render(<SentenceText sentence={SENTENCE} variant="question" />);

  expect(screen.queryByText('Call')).toBeNull();
});

test.each(['tinted', 'underlined'])('a %s answer fills the blank', (answerStyle) => {
  render(
    <SentenceText sentence={SENTENCE} answer="arrive" answerStyle={answerStyle} variant="body" />,
  );

  expect(screen.getByLabelText('Call me when you arrive.')).toHaveTextContent(/you ?arrive\./);
});
