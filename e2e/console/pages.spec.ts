import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { reportProblem } from '@/api/generated';

import { createEmailSession } from '../support/accounts';
import { CP932_FILE, previewImport, test } from '../support/console';
import { clickButton } from '../support/quiz';
import { expect } from '../support/test';

const QUESTION_ID = '01-1-01';
const QUESTION_PATH = `questions/${QUESTION_ID}/edit`;
const PATHS = [
  './',
  'questions',
  'questions?q=no-such-text',
  'questions/new',
  QUESTION_PATH,
  'chapters',
  'chapters/01',
  'schedule',
  'schedule/2020-01-01',
  'schedule/2099-01-01',
  'audio',
  'import',
  'reports',
  'sign-in',
  'no-such-page',
];
const VARIANTS = [
  { lang: 'ja', colorScheme: 'light', width: 1280 },
  { lang: 'en', colorScheme: 'dark', width: 390 },
] as const;

/** Checks the open page in each variant's colors and width. */
async function expectAccessiblePage(page: Page, variants = [...VARIANTS]): Promise<void> {
  for (const { colorScheme, width } of variants) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 800 });
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(
      violations.filter(({ impact }) => impact === 'serious' || impact === 'critical'),
    ).toEqual([]);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
  }
}

test.describe('has no serious accessibility violation and fits the window', () => {
  test.beforeAll(async () => {
    await reportProblem({
      path: { id: QUESTION_ID },
      body: { category: 'answer', comment: '1番も正解では？' },
      auth: (await createEmailSession()).token,
    });
  });

  for (const path of PATHS) {
    test(path, async ({ editor }) => {
      for (const variant of VARIANTS) {
        await editor.goto(`${path}${path.includes('?') ? '&' : '?'}lang=${variant.lang}`);
        await expectAccessiblePage(editor, [variant]);
      }
    });
  }

  test('code entry', async ({ editor }) => {
    await editor.goto('sign-in');
    await editor.getByLabel('E-mail address').fill('visitor@example.com');
    await clickButton(editor, 'Send code');
    await expect(editor.getByRole('heading', { name: 'Enter your code' })).toBeVisible();

    await expectAccessiblePage(editor);
  });

  test('form with errors', async ({ editor }) => {
    await editor.goto('questions/new');
    await clickButton(editor, 'Save');
    await expect(editor.getByLabel('Sentence')).toBeFocused();

    await expectAccessiblePage(editor);
  });

  test('import preview', async ({ editor }) => {
    await previewImport(editor, CP932_FILE);

    await expectAccessiblePage(editor);
  });
});

test('the learner preview follows what is typed', async ({ editor }) => {
  await editor.goto('questions/new');

  await editor.getByLabel('Sentence').fill('I enjoy ( ) tennis.');
  await editor.getByLabel('Choice 2', { exact: true }).fill('playing');
  await editor.getByRole('radio', { name: 'Choice 2: Correct' }).check();

  const preview = editor.getByRole('region', { name: 'What learners see' });
  await expect(preview).toContainText('I enjoy playing tennis.');
});

test('leaving a form with unsaved text asks first', async ({ editor }) => {
  await editor.goto(QUESTION_PATH);
  await editor.getByLabel('Source').click();
  await editor.keyboard.type('Unsaved');
  const dismissal = editor.waitForEvent('dialog').then((dialog) => dialog.dismiss());

  await editor.getByRole('link', { name: 'Dashboard' }).click();
  await dismissal;

  await expect(editor.getByLabel('Source')).toHaveValue('Unsaved');
});

test('Back restores the text of a form that an ended session could not save', async ({
  editor,
}) => {
  await editor.goto(QUESTION_PATH);
  await editor.getByLabel('Source').fill('Unsaved');
  await editor.context().clearCookies();
  await clickButton(editor, 'Save');
  await expect(editor.getByRole('heading', { name: 'You are signed out' })).toBeVisible();

  await editor.goBack();

  await expect(editor.getByLabel('Source')).toHaveValue('Unsaved');
});

test('a file past the size limit is refused before it is sent', async ({ editor }) => {
  await editor.goto(QUESTION_PATH);
  const input = editor.getByLabel('Audio file');

  await input.setInputFiles({
    name: 'long.mp3',
    mimeType: 'audio/mpeg',
    buffer: Buffer.alloc(5 * 2 ** 20 + 1),
  });

  await expect(input).toHaveJSProperty('validationMessage', 'You can send at most 5 MB at a time.');
});
