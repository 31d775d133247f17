import { getDailyQuestion } from '@/api/generated';

import { chooseAnswer, loadFirstChapter } from '../../support/quiz';
import { storeAnswers } from '../../support/study';
import type { Scenario } from '../scenario';
import {
  abortRequests,
  answerShownQuestion,
  getChapterRow,
  setVisibility,
  stubResponse,
} from './actions';

export const quizScenarios: Scenario[] = [
  {
    name: 'timed chapter run',
    async run(context) {
      const { page, signIn, t, getButton, getText, inspectState } = context;
      const session = await signIn({ login: 'new', settings: { timerSeconds: 10 } });
      const { questions } = await loadFirstChapter(session);

      async function answerCorrectly(questionCount: number): Promise<void> {
        for (let index = 0; index < questionCount; index += 1) {
          await answerShownQuestion(page, questions, true);
          await getButton('quiz.next').click();
        }
      }

      async function inspectCountdown(name: string, remainingSeconds: number): Promise<void> {
        const countdown = page.getByLabel(t('quiz.secondsLeft', { count: remainingSeconds }));
        await countdown.waitFor();
        await setVisibility(page, 'hidden');
        await inspectState(name, countdown);
        await setVisibility(page, 'visible');
      }

      await getChapterRow(context, 1).click();
      await getButton('chapter.startInOrder').click();
      await answerCorrectly(3);
      await inspectCountdown('quiz', 8);

      await getButton('common.close').click();
      await inspectState('quiz-quit', getText('quiz.quit.title'));

      await getButton('quiz.quit.resume').click();
      await answerShownQuestion(page, questions, false);
      await inspectState('explanation-wrong', getText('quiz.verdictDetail.wrong'));

      await getButton('quiz.next').click();
      await answerCorrectly(2);
      await inspectCountdown('quiz-last-seconds', 3);
      await inspectState('explanation-timeout', getText('quiz.verdict.timeout'));

      await getButton('quiz.next').click();
      await answerCorrectly(3);
      await inspectState('result', getText('quiz.result.headlines.high'));

      await getButton('quiz.result.retry').click();
      await answerCorrectly(2);
      await inspectState('result-perfect', getText('quiz.result.perfectTitle'));
    },
  },
  {
    name: 'daily question',
    async run({ page, signIn, t, getButton, getText, inspectState }) {
      const { token } = await signIn({ login: 'new' });
      const { data: daily } = await getDailyQuestion({ auth: token });
      await getButton('home.daily.solve').click();
      await inspectState('quiz-daily', getButton('common.close'));

      await answerShownQuestion(page, daily ? [daily.question] : [], true);
      await inspectState('explanation-daily', getButton('quiz.review.addLucky'));

      await getButton('quiz.report.title').click();
      await page.getByRole('radio', { name: t('quiz.report.categories.audio') }).click();
      await inspectState('report', getButton('quiz.report.submit'));

      await stubResponse(page, '/questions/*/reports', null);
      await getButton('quiz.report.submit').click();
      await inspectState('report-sent', getText('quiz.report.sent'));

      await getButton('quiz.next').click();
      await inspectState('notification-prompt', getText('settings.prompt.title'));
    },
  },
  {
    name: 'review run without audio',
    async run({ page, signIn, getButton, getText, openTab, inspectState }) {
      await abortRequests(page, '/audio/*');
      const session = await signIn({ login: 'new', isSubscribed: true });
      const { questions } = await loadFirstChapter(session);
      await storeAnswers(session, questions.slice(0, 12), { isCorrect: false });
      await openTab('Review');
      await getButton('review.solveAll').click();
      await answerShownQuestion(page, questions, true);
      await inspectState('explanation-review', getText('quiz.audio.unavailable'));
    },
  },
  {
    name: 'mixed drill',
    async run({ page, signIn, getButton, getText, inspectState }) {
      const session = await signIn({ login: 'new' });
      const questions = (await loadFirstChapter(session)).questions.slice(0, 3);
      await stubResponse(page, '/drills/mixed', questions);
      await getButton('home.mixedDrill.title').click();
      for (const [index, question] of questions.entries()) {
        await chooseAnswer(page, question, index === 0);
        if (index === 0) await inspectState('explanation-drill', getButton('quiz.next'));
        await getButton('quiz.next').click();
      }
      await inspectState('result-drill', getText('quiz.result.byChapter'));
    },
  },
];
