import type { chapter as ja } from '@/locales/ja/chapter';
import type { Translation } from '@/locales/types';

export const chapter: Translation<typeof ja> = {
  summary: '%{answeredCount} of %{questionCount} answered, %{correctCount}\u00A0correct',
  builder: { title: 'Sentence builder', subtitle: 'Rebuild this chapter’s model sentences' },
  countPicker: { label: 'Questions', count: '%{count}', all: 'All' },
  range: 'In order: questions %{first}–%{last}',
  singleRange: 'In order: question %{first}',
  startInOrder: 'Start in order',
  random: 'Random',
  empty: 'This chapter has no questions yet',
};
