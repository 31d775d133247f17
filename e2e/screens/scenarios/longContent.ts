import { chooseAnswer, findLongestQuestion, loadAllQuestions } from '../../support/quiz';
import type { Scenario } from '../scenario';
import { getChapterRow, stubResponse } from './actions';

export const longContentScenarios: Scenario[] = [
  {
    name: 'longest sentence, choice and explanation',
    async run({ page, signIn, getButton, inspectState }) {
      const questions = await loadAllQuestions(await signIn({ login: 'new', isSubscribed: true }));
      const longestQuestions = {
        sentence: findLongestQuestion(questions, ({ sentence }) => [sentence]),
        choice: findLongestQuestion(questions, ({ choices }) => choices),
        explanation: findLongestQuestion(questions, ({ explanation }) => [explanation]),
      };
      await stubResponse(page, '/drills/mixed', Object.values(longestQuestions));
      await getButton('home.mixedDrill.title').click();

      for (const [field, question] of Object.entries(longestQuestions)) {
        await inspectState(`longest-${field}-quiz`, getButton('common.close'));

        await chooseAnswer(page, question, false);
        await inspectState(`longest-${field}-answer`, getButton('quiz.next'));
        await inspectState(`longest-${field}-answer-end`, getButton('quiz.report.title'), {
          isScrolled: true,
        });
        await getButton('quiz.next').click();
      }
    },
  },
  {
    name: 'longest chapter title',
    async run(context) {
      const { signIn, openTab, getButton, inspectState } = context;
      await signIn({ login: 'history' });
      await openTab('Progress');
      await getChapterRow(context, 13).click();
      await inspectState('longest-chapter-title', getButton('chapter.startInOrder'));
    },
  },
];
