import type { Question } from '@/api/generated';

export const BLANK = '___';

export function fillBlank(sentence: string, replacement: string): string {
  return sentence.split(BLANK).join(replacement);
}

/** Splits between adjacent quotations, so that each speaker of a dialogue starts a line. */
export function splitDialogue(sentence: string): string[] {
  return sentence.replace(/"\s+"/g, '"\n"').split('\n');
}

/** Splits at whitespace only, so that punctuation stays attached to its word or to the blank. */
export function splitWords(sentence: string): string[] {
  return sentence.trim().split(/\s+/);
}

export function getCorrectChoice({
  choices,
  correctIndex,
}: Pick<Question, 'choices' | 'correctIndex'>): string {
  return choices[correctIndex] as string;
}
