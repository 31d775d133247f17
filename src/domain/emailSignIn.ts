export const CODE_LENGTH = 6;

/** NFKC converts the full-width characters of a Japanese keyboard to ASCII. */
export function normalizeEmail(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase();
}

/**
 * Returns the code after the field's text changes from `previousCode` to `text`. Digits that
 * would overflow the field start a new code, so typing or pasting replaces a rejected one.
 */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const isOverflow = digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  return digits.slice(isOverflow ? previousCode.length : 0).slice(0, CODE_LENGTH);
}
