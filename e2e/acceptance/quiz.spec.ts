import { getChapter, getReviewSummary } from '@/api/generated';

import { recordAudioStarts } from '../support/audio';
import {
  chooseAnswer,
  clickButton,
  findShownQuestion,
  loadFirstChapter,
  openFirstChapter,
} from '../support/quiz';
import { expect, test } from '../support/test';

test('Acceptance check 4: Timeout is recorded as wrong', async ({ page, signIn }) => {
  const session = await signIn({ settings: { timerSeconds: 3 } });
  const auth = session.token;
  const { chapterId, questions } = await loadFirstChapter(session);
  const questionId = questions[0].id;
  await openFirstChapter(page);
  const uploadResponse = page.waitForResponse('**/attempts');

  await clickButton(page, 'Start in order');

  await expect(page.getByRole('heading', { name: 'Time up' })).toBeVisible();
  const { attempts } = (await uploadResponse).request().postDataJSON();
  expect(attempts).toMatchObject([{ questionId, chosenIndex: null, msTaken: 3000 }]);
  const { data: chapter } = await getChapter({ path: { id: chapterId }, auth });
  expect(chapter.sections[0].questions[0]).toEqual({ id: questionId, verdict: 'timeout' });
  expect((await getReviewSummary({ auth })).data).toEqual([{ questionId, reason: 'wrong' }]);
});

test('Acceptance check 7: Audio plays automatically', async ({ page, signIn }) => {
  const audioStarts = await recordAudioStarts(page);
  const { questions } = await loadFirstChapter(await signIn({ settings: { autoplayAudio: true } }));
  await openFirstChapter(page);
  await clickButton(page, 'Start in order');

  await chooseAnswer(page, questions[0], true);

  await expect.poll(() => audioStarts.map(({ path }) => path)).toEqual([questions[0].audioUrl]);
  expect(audioStarts[0].delayMs).toBeLessThan(2000);
});

/** Starts Random, reads the ids of its first `questionCount` questions and quits. */
async function readRandomOrder(page, questions, questionCount) {
  await clickButton(page, 'Random');
  const shownQuestions = [await findShownQuestion(page, questions)];
  while (shownQuestions.length < questionCount) {
    await chooseAnswer(page, shownQuestions.at(-1), true);
    await clickButton(page, 'Next');
    shownQuestions.push(await findShownQuestion(page, questions));
  }
  await clickButton(page, 'Close');
  await clickButton(page, 'Quit');
  return shownQuestions.map(({ id }) => id);
}

test('Acceptance check 9: Random order differs between runs', async ({ page, signIn }) => {
  test.slow();
  const { questions } = await loadFirstChapter(await signIn());
  await openFirstChapter(page);
  await page.getByRole('radio', { name: 'All' }).click();

  const fullOrder = await readRandomOrder(page, questions, questions.length);
  const openings = [fullOrder.slice(0, 2)];
  while (openings.length < 5) openings.push(await readRandomOrder(page, questions, 2));

  expect(fullOrder.toSorted()).toEqual(questions.map(({ id }) => id).toSorted());
  expect(new Set(openings.map(String)).size).toBeGreaterThan(1);
});
