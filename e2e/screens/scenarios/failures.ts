import { loadFirstChapter } from '../../support/quiz';
import type { Scenario } from '../scenario';
import {
  abortRequests,
  answerShownQuestion,
  getChapterRow,
  holdRequests,
  stubResponse,
} from './actions';

export const failureScenarios: Scenario[] = [
  {
    name: 'lost connection',
    async run(context) {
      const { page, signIn, getButton, getText, openTab, inspectState } = context;
      const session = await signIn({ login: 'new', settings: { showTranslation: false } });
      const { questions } = await loadFirstChapter(session);
      await getChapterRow(context, 1).click();
      await getButton('chapter.startInOrder').click();
      await abortRequests(page, '/attempts');
      await page.context().setOffline(true);
      await inspectState('quiz-offline', getText('quiz.offline'));

      await answerShownQuestion(page, questions, true);
      await getButton('common.close').click();
      await getButton('quiz.quit.confirm').click();
      await getButton('common.back').click();
      await openTab('Settings');
      await getButton('settings.account.signOut').click();
      await inspectState('settings-sign-out', getText('settings.signOut.unsentMessage'));

      // The browser needs its connection to load the bundle, which a phone has installed.
      await page.context().setOffline(false);
      await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
      await page.reload();
      await inspectState('connection-required', getText('common.unsentAnswers', { count: 1 }));
    },
  },
  {
    name: 'request timeout',
    async run({ page, signIn, getButton, getText, inspectState }) {
      await holdRequests(page, '/daily/practice');
      await signIn({ login: 'new' });
      await getButton('study.practiceCollection').click();
      await inspectState('request-timeout', getText('common.errors.timeout.title'));
    },
  },
  {
    name: 'pending requests',
    async run(context) {
      const { page, signIn, t, getButton, openTab, inspectState } = context;
      const skeleton = page.getByRole('progressbar', { name: t('common.loading') });
      // Disables the request timeout, which would end a state during its inspection.
      await page.addInitScript(() =>
        Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set: () => undefined }),
      );
      await holdRequests(page, '/{chapters/*,daily/practice,review}');
      await signIn({ login: 'new', isSubscribed: true });
      await getChapterRow(context, 1).click();
      await inspectState('chapter-loading', skeleton);

      await getButton('common.back').click();
      await getButton('study.practiceCollection').click();
      await inspectState('practice-loading', skeleton);

      await holdRequests(page, '/progress');
      await page.reload();
      await inspectState('home-loading', skeleton);

      await openTab('Review');
      await inspectState('review-loading', skeleton);

      await openTab('Progress');
      await inspectState('progress-loading', skeleton);
    },
  },
  {
    name: 'refused requests',
    async run(context) {
      const { page, signIn, getButton, getText, inspectState } = context;
      await stubResponse(page, '/daily/today', null);
      await stubResponse(page, '/daily/practice', {}, 500);
      await stubResponse(page, '/{chapters,questions}/*', {}, 403);
      await signIn({ login: 'new' });
      await inspectState('home-no-daily-question', getText('home.daily.missingTitle'));

      await getButton('study.practiceCollection').click();
      await inspectState('request-failed', getText('common.errors.unknown.title'));

      await getButton('common.back').click();
      await getChapterRow(context, 1).click();
      await getButton('common.close').click();
      await inspectState('chapter-locked', getText('access.locked.title'));

      await page.evaluate(() => santakuFakes.push.tapNotification('past-question'));
      await inspectState('notification-locked', getText('access.notifiedQuestion.lockedTitle'));
    },
  },
];
