import { getChapter } from '@/api/generated';

import { chooseAnswer, clickButton, loadFirstChapter, openFirstChapter } from './support/quiz';
import { expect, test } from './support/test';

async function startFirstChapter(page, session) {
  const chapter = await loadFirstChapter(session);
  await openFirstChapter(page);
  await clickButton(page, 'Start in order');
  await expect(page.getByRole('progressbar', { name: 'Question 1 of 10' })).toBeVisible();
  return chapter;
}

/** Opens the app again and returns the server's results for the first upload of attempts. */
async function relaunchApp(context) {
  const page = await context.newPage();
  const uploadResponse = page.waitForResponse(
    (response) => response.url().endsWith('/attempts') && response.request().method() === 'POST',
  );
  await page.goto('/');
  return (await uploadResponse).json();
}

test('an answer survives a lost connection and a killed app', async ({ page, context, signIn }) => {
  const session = await signIn();
  const { chapterId, questions } = await startFirstChapter(page, session);
  await context.setOffline(true);
  await expect(page.getByText(/You’re offline/)).toBeVisible();
  await chooseAnswer(page, questions[0], true);
  await expect(page.getByRole('heading', { name: 'Correct' })).toBeVisible();

  await page.close();
  await context.setOffline(false);
  const results = await relaunchApp(context);

  expect(results).toMatchObject([{ status: 'stored' }]);
  const { data: chapter } = await getChapter({ path: { id: chapterId }, auth: session.token });
  expect(chapter).toMatchObject({ answeredCount: 1, correctCount: 1 });
});

test('an answer whose response was lost is stored once', async ({ page, context, signIn }) => {
  const { questions } = await startFirstChapter(page, await signIn());
  const lostResults = [];
  await page.route('**/attempts', async (route) => {
    lostResults.push(...(await (await route.fetch()).json()));
    await route.abort();
  });
  await chooseAnswer(page, questions[0], true);
  await expect.poll(() => lostResults[0]?.status).toBe('stored');

  await page.close();
  const results = await relaunchApp(context);

  expect(results).toEqual([{ id: lostResults[0].id, status: 'duplicate' }]);
});
