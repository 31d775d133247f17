import { getDailyQuestion, getEntitlement, getSettings } from '@/api/generated';

import { openPaywall, openTab } from '../support/accountScreens';
import { API_URL } from '../support/environment';
import {
  chooseAnswer,
  clickButton,
  findShownQuestion,
  loadFirstChapter,
  openFirstChapter,
} from '../support/quiz';
import { expect, test } from '../support/test';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

test('Acceptance check 3: Trial unlocks everything', async ({ page, signIn }) => {
  const { token: auth } = await signIn();
  await openPaywall(page);
  const earliestStart = Date.now();

  await clickButton(page, 'Start 3-day free trial');

  await expect(page.getByRole('button', { name: /^Chapter \d+: (?!.*Locked)/ })).toHaveCount(18);
  const { data: entitlement } = await getEntitlement({ auth });
  const trialStart = Date.parse(entitlement.expiresAt) - 3 * DAY_MS;
  expect(entitlement.state).toBe('trial');
  expect(trialStart).toBeGreaterThanOrEqual(earliestStart);
  expect(trialStart).toBeLessThanOrEqual(Date.now());
});

test('Acceptance check 5: Timer setting stays in range', async ({ page, signIn }) => {
  const { token: auth } = await signIn({ settings: { timerSeconds: 4 } });
  const getSavedSeconds = async () => (await getSettings({ auth })).data.timerSeconds;
  await openTab(page, 'Settings');

  for (const [name, clickCount, limit] of [
    ['One second less', 1, 3],
    ['One second more', 7, 10],
  ]) {
    const button = page.getByRole('button', { name });
    for (let index = 0; index < clickCount; index += 1) await button.click();

    await expect(button).toBeDisabled();
    await expect(page.getByText(`${limit} s`, { exact: true })).toBeVisible();
    await expect.poll(getSavedSeconds).toBe(limit);
  }
});

test('Acceptance check 6: Translation can be hidden', async ({ page, signIn }) => {
  const { questions } = await loadFirstChapter(await signIn());
  await openTab(page, 'Settings');

  await page.getByRole('switch', { name: 'Japanese translation' }).uncheck();
  await openTab(page, 'Home');
  await openFirstChapter(page);
  await clickButton(page, 'Start in order');

  const question = await findShownQuestion(page, questions);
  await expect(page.getByText(question.translationJa)).toBeHidden();
  await chooseAnswer(page, question, true);
  await expect(page.getByText(question.translationJa)).toBeVisible();
});

/** Switches the notification on in Settings, and returns the epoch ms at which it is next due. */
async function enableNotification(page, { token: auth }, notifyTime) {
  await openTab(page, 'Settings');
  const registration = page.waitForResponse('**/device-token');
  await page.getByRole('switch', { name: 'Daily notification' }).click();
  await page.getByLabel('Notification time').fill(notifyTime);
  await registration;
  await expect
    .poll(async () => (await getSettings({ auth })).data)
    .toMatchObject({ notifyEnabled: true, notifyTime, timezone: 'Asia/Tokyo' });
  const today = new Date().toLocaleDateString('en-CA', { timeZone: 'Asia/Tokyo' });
  const dueTime = Date.parse(`${today}T${notifyTime}+09:00`);
  return dueTime > Date.now() ? dueTime : dueTime + DAY_MS;
}

/** Returns the messages that the job sends to the account when the clock reads `time`. */
async function runNotificationJob(request, { user }, time) {
  const data = { userId: user.id, now: new Date(time).toISOString() };
  return (await request.post(`${API_URL}/dev/notification-runs`, { data })).json();
}

test.describe('Acceptance check 10: Daily notification arrives at the set time', () => {
  test('one notification arrives at 07:00', async ({ page, request, signIn }) => {
    const session = await signIn();

    const dueTime = await enableNotification(page, session, '07:00');

    expect(await runNotificationJob(request, session, dueTime - MINUTE_MS)).toHaveLength(0);
    expect(await runNotificationJob(request, session, dueTime)).toHaveLength(1);
    expect(await runNotificationJob(request, session, dueTime + MINUTE_MS)).toHaveLength(0);
  });

  test('tapping it opens that day’s question with its source', async ({
    page,
    request,
    signIn,
  }) => {
    const session = await signIn();
    // The next 07:00 can be tomorrow's, whose question the API does not serve yet.
    const dueTime = await enableNotification(page, session, '23:59');
    const [{ questionId }] = await runNotificationJob(request, session, dueTime);

    await page.evaluate((id) => santakuFakes.push.tapNotification(id), questionId);

    const { question } = (await getDailyQuestion({ auth: session.token })).data;
    await findShownQuestion(page, [question]);
    await expect(page.getByText(question.source).last()).toBeVisible();
  });
});

test('Acceptance check 11: Offline launch shows the connection screen', async ({
  page,
  signIn,
}) => {
  // The browser's offline mode would also block the app's own files, which a phone has.
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { value: false, configurable: true }),
  );
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await signIn();
  await expect(page.getByRole('heading', { name: 'Connection required' })).toBeVisible();

  await page.unrouteAll();
  await page.evaluate(() => delete navigator.onLine);
  await clickButton(page, 'Retry');

  await expect(page.getByRole('button', { name: /^Chapter 1: / })).toBeVisible();
});
