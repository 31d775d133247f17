import type { builder as ja } from '@/locales/ja/builder';
import type { Translation } from '@/locales/types';

export const builder: Translation<typeof ja> = {
  title: 'Sentence builder',
  instruction: 'Put the words in order',
  answer: 'Your sentence',
  placeholder: 'Tap the words below in order',
  wordBank: 'Words',
  addHint: 'Adds the word to your sentence',
  removeHint: 'Removes the word from your sentence',
  misplacedWord: '%{word}, misplaced',
  misplacedNote: 'The example puts red words elsewhere',
  clear: 'Clear',
  check: 'Check',
  empty: { title: 'This chapter has no sentences yet', message: 'Try another chapter for now.' },
};
