const WORD_JOINER = '\u2060';
const LISTED_WORD = /[^・\s]+(?=・)|(?<=・)[^・\s]+/g;

/** Japanese wraps between any two characters. This makes a "・" list wrap between its words. */
export function preventWordBreaks(title: string): string {
  return title.replace(LISTED_WORD, (word) => [...word].join(WORD_JOINER));
}
