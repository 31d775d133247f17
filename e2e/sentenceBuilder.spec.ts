import { getProgress } from '@/api/generated';
import { splitWords } from '@/domain/sentence';

import { recordAudioStarts } from './support/audio';
import {
  clickButton,
  findLongestQuestion,
  loadAllQuestions,
  loadFirstChapter,
  openFirstChapter,
} from './support/quiz';
import { expect, test } from './support/test';

const SENTENCE_COUNT = 10;

const getWordBank = (page) => page.getByRole('group', { name: 'Words', exact: true });

async function openBuilder(page) {
  await openFirstChapter(page);
  await page.getByRole('button', { name: 'Sentence builder' }).click();
}

async function placeWords(page, words) {
  for (const name of words) {
    await getWordBank(page).getByRole('button', { name, exact: true }).first().click();
  }
}

async function findPromptedQuestion(page, questions) {
  await expect(getWordBank(page)).toBeVisible();
  const pageText = await page.locator('body').innerText();
  return questions.find(({ translationJa }) => pageText.includes(translationJa));
}

test('a run is graded and voiced, and records no attempts', async ({ page, signIn }) => {
  test.slow();
  const audioStarts = await recordAudioStarts(page);
  const session = await signIn();
  const { questions } = await loadFirstChapter(session);
  await openBuilder(page);

  for (let index = 0; index < SENTENCE_COUNT; index += 1) {
    const question = await findPromptedQuestion(page, questions);
    const words = splitWords(question.fullSentence);
    const isCorrect = index > 0;
    await placeWords(page, isCorrect ? words : [...words.slice(1), words[0]]);
    await clickButton(page, 'Check');
    await expect(page.getByRole('group', { name: question.fullSentence })).toBeVisible();
    await expect(page.getByRole('button', { name: /, misplaced$/ })).toHaveCount(isCorrect ? 0 : 1);
    await expect.poll(() => audioStarts.at(-1)?.path).toBe(question.audioUrl);
    await clickButton(page, 'Next');
  }

  await expect(page.getByRole('group', { name: 'Score 90%' })).toBeVisible();
  expect((await getProgress({ auth: session.token })).data.answeredCount).toBe(0);
});

test('the longest sentence fits a 320 by 568 screen', async ({ page, signIn }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const questions = await loadAllQuestions(await signIn({ isSubscribed: true }));
  const longestQuestion = findLongestQuestion(questions, ({ fullSentence }) => [fullSentence]);
  const words = splitWords(longestQuestion.fullSentence);
  await page.route('**/chapters/*/questions', async (route) =>
    route.fulfill({ response: await route.fetch(), json: [longestQuestion] }),
  );
  await openBuilder(page);

  for (const word of words) {
    await expect(page.getByText(longestQuestion.translationJa)).toBeInViewport({ ratio: 1 });
    await expect(getWordBank(page)).toBeInViewport({ ratio: 1 });
    await placeWords(page, [word]);
  }

  await expect(page.getByRole('group', { name: 'Your sentence' })).toBeInViewport({ ratio: 1 });
});
