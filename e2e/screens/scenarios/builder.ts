import { splitWords } from '@/domain/sentence';

import { loadFirstChapter } from '../../support/quiz';
import type { Scenario } from '../scenario';
import { getChapterRow, placeWords, stubResponse } from './actions';

export const builderScenarios: Scenario[] = [
  {
    name: 'sentence builder',
    hasFixedViewport: true,
    async run(context) {
      const { page, signIn, getButton, getText, inspectState } = context;
      const { questions } = await loadFirstChapter(await signIn({ login: 'new' }));
      // A run shuffles its sentences, so it gets the same one twice.
      const question = questions[0];
      await stubResponse(page, '/chapters/*/questions', [question, { ...question, id: 'copy' }]);
      const words = splitWords(question?.fullSentence ?? '');

      await getChapterRow(context, 1).click();
      await getButton('chapter.builder.title').click();
      await inspectState('builder-start', getText('builder.placeholder'));

      await placeWords(context, words.slice(0, 5));
      await inspectState('builder', getButton('builder.check'));

      await placeWords(context, words.slice(5));
      await getButton('builder.check').click();
      await inspectState('builder-correct', getButton('quiz.next'), { isScrolled: true });

      await getButton('quiz.next').click();
      await placeWords(context, [...words.slice(1), ...words.slice(0, 1)]);
      await getButton('builder.check').click();
      await inspectState('builder-wrong', getButton('quiz.next'), { isScrolled: true });

      await getButton('quiz.next').click();
      await inspectState('builder-result', getButton('quiz.result.retry'));
    },
  },
];
