import { getChapter } from '@/api/generated';

import { recordAudioStarts } from './support/audio';
import { chooseAnswer, clickButton, loadFirstChapter, openFirstChapter } from './support/quiz';
import { expect, test } from './support/test';

const WRONG_INDEXES = [3, 11, 27];

test('a new learner drills all of chapter 1 with audio, and the progress is stored', async ({
  page,
  signIn,
}) => {
  test.slow();
  const audioStarts = await recordAudioStarts(page);
  const session = await signIn();
  const { chapterId, questions } = await loadFirstChapter(session);
  await openFirstChapter(page);
  await page.getByRole('radio', { name: 'All' }).click();
  await clickButton(page, 'Start in order');

  for (const [index, question] of questions.entries()) {
    await chooseAnswer(page, question, !WRONG_INDEXES.includes(index));
    await expect.poll(() => audioStarts.at(-1)?.path).toBe(question.audioUrl);
    await clickButton(page, 'Next');
  }

  await expect(page.getByRole('group', { name: 'Score 90%' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Incorrect: / })).toHaveCount(3);
  await clickButton(page, 'Back to chapter');
  await expect(page.getByText('30 of 30 answered, 27 correct')).toBeVisible();
  const { data: chapter } = await getChapter({ path: { id: chapterId }, auth: session.token });
  expect(chapter).toMatchObject({ answeredCount: 30, correctCount: 27 });
});
