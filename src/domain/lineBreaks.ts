const WORD_JOINER = '\u2060';
const LISTED_WORD = /[^・\s]+(?=・)|(?<=・)[^・\s]+/g;

/** Japanese wraps between any two characters. This makes a "・" list wrap between its words. */
export function preventWordBreaks(title: string): string {
  return title.replace(LISTED_WORD, (word) => [...word].join(WORD_JOINER));
}

/** Splits Japanese after each run of punctuation, where a line break reads best. */
export function splitClauses(text: string): string[] {
  return text.split(/(?<=[、。！？」])(?![、。！？」）])/);
}
