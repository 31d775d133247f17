import { getDailyQuestion, type Session } from '@/api/generated';

import { loadFirstChapter } from '../../support/quiz';
import { storeAnswers } from '../../support/study';
import type { Scenario } from '../scenario';
import { getChapterRow } from './actions';

/** Answers 18 questions of chapter 1 over three days, 14 of them correctly. */
async function storeThreeDays(session: Session): Promise<void> {
  const { questions } = await loadFirstChapter(session);
  await storeAnswers(session, questions.slice(0, 9), { isCorrect: true, daysAgo: 2 });
  await storeAnswers(session, questions.slice(9, 13), { isCorrect: false, daysAgo: 1 });
  await storeAnswers(session, questions.slice(13, 18), { isCorrect: true });
}

async function storeSolvedDailyQuestion(session: Session): Promise<void> {
  const { data: daily } = await getDailyQuestion({ auth: session.token });
  await storeAnswers(session, daily ? [daily.question] : [], { isCorrect: true });
  await storeThreeDays(session);
}

export const studyScenarios: Scenario[] = [
  {
    name: 'new learner',
    async run(context) {
      const { signIn, getButton, getText, openTab, inspectState } = context;
      await signIn({ login: 'new', isSubscribed: true });
      await inspectState('home-new', getButton('home.daily.solve'));

      await getChapterRow(context, 1).click();
      await inspectState('chapter-new', getButton('chapter.startInOrder'));

      await getButton('common.back').click();
      await getButton('study.practiceCollection').click();
      await inspectState('practice-first-day', getText('practice.firstDay.title'));

      await getButton('common.back').click();
      await openTab('Review');
      await inspectState('review-empty', getText('review.empty.title'));

      await openTab('Progress');
      await inspectState('progress-empty', getText('progress.empty.title'));
    },
  },
  {
    name: 'free learner',
    async run(context) {
      const { signIn, getButton, openTab, inspectState } = context;
      await signIn({ login: 'new', arrange: storeThreeDays });
      await inspectState('home-free', getButton('home.daily.solve'));

      await getChapterRow(context, 1).click();
      await inspectState('chapter', getButton('chapter.startInOrder'));

      await getButton('common.back').click();
      const upsellCard = getButton('home.upsell.title', { count: 17 });
      await inspectState('home-free-end', upsellCard, { isScrolled: true });

      await openTab('Review');
      await inspectState('review-locked', getButton('review.locked.unlock'));
    },
  },
  {
    name: 'free practice collection',
    async run({ signIn, getButton, inspectState }) {
      await signIn({ login: 'free' });
      await getButton('study.practiceCollection').click();
      await inspectState('practice-free', getButton('practice.unlock'));
    },
  },
  {
    name: 'solved daily question',
    async run({ signIn, getButton, getText, inspectState }) {
      await signIn({ login: 'new', isSubscribed: true, arrange: storeSolvedDailyQuestion });
      await inspectState('home-solved', getText('home.resume.continueLabel'));

      await getButton('common.dailyQuestion').click();
      await inspectState('explanation-past', getText('quiz.explanation.point'));
    },
  },
  {
    name: 'subscriber with a history',
    async run({ signIn, getButton, getText, openTab, inspectState }) {
      await signIn({ login: 'history' });
      await inspectState('home-chapters', getText('home.chapters.title'), { isScrolled: true });

      await getButton('study.practiceCollection').click();
      await inspectState('practice', getText('practice.introduction'));

      await getButton('common.back').click();
      await openTab('Progress');
      await inspectState('progress', getText('progress.mastery.title'));
      await inspectState('progress-end', getButton('progress.lowAccuracy.drill'), {
        isScrolled: true,
      });

      await openTab('Review');
      await inspectState('review', getButton('review.solveAll'));
    },
  },
  {
    name: 'review deletion',
    async run({ page, signIn, getButton, getText, openTab, inspectState }) {
      await signIn({ login: 'new', isSubscribed: true, arrange: storeThreeDays });
      await openTab('Review');
      const row = page.getByRole('button', { name: /\bblank\b/ }).nth(1);
      await row.hover({ position: { x: 240, y: 20 } });
      await page.mouse.down();
      await page.mouse.move(80, ((await row.boundingBox())?.y ?? 0) + 20, { steps: 10 });
      await page.mouse.up();
      const deleteButton = getButton('review.delete').first();
      await inspectState('review-swiped', deleteButton, { isScrolled: true });

      await deleteButton.click();
      await inspectState('review-deleted', getText('review.deleted'));
    },
  },
];
