import { normalizeEmail, parseCodeInput } from './emailSignIn';

test('an address is normalized in case, width and surrounding spaces', () => {
  expect(normalizeEmail('　Ｈａｒｕｋａ＠Example.com ')).toBe('haruka@example.com');
});

test.each([
  { name: 'converts full-width digits', text: '１２３', previousCode: '', expected: '123' },
  { name: 'drops other characters', text: 'Code: 123 456.', previousCode: '', expected: '123456' },
  {
    name: 'keeps the first six digits',
    text: '123456 (10 min)',
    previousCode: '',
    expected: '123456',
  },
  {
    name: 'replaces a partial code by a paste',
    text: '99123456',
    previousCode: '99',
    expected: '123456',
  },
  {
    name: 'restarts after a complete code',
    text: '1111112',
    previousCode: '111111',
    expected: '2',
  },
  { name: 'accepts a deletion', text: '12345', previousCode: '123456', expected: '12345' },
])('parseCodeInput $name', ({ text, previousCode, expected }) => {
  expect(parseCodeInput(text, previousCode)).toBe(expected);
});
