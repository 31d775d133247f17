import path from 'node:path';

import type { Cookie, Page } from '@playwright/test';

import { getEmailCode } from './accounts';
import { API_URL } from './environment';
import { clickButton } from './quiz';
import { expect, test as base } from './test';

const EDITOR_EMAIL = 'editor@example.com';
const BROWSER_OPTIONS = {
  baseURL: `${API_URL}/admin/`,
  locale: 'en-US',
  viewport: { width: 1280, height: 800 },
};

export const CP932_FILE = path.join(__dirname, '../console/fixtures/questions-cp932.csv');

async function signInEditor(page: Page): Promise<void> {
  await page.goto('.');
  await page.getByLabel('E-mail address').fill(EDITOR_EMAIL);
  await clickButton(page, 'Send code');
  await expect(page.getByRole('heading', { name: 'Enter your code' })).toBeVisible();
  await page.getByLabel('Code').fill(await getEmailCode(EDITOR_EMAIL));
  await clickButton(page, 'Sign in');
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
}

/** `editor` is a signed-in console page, whose addresses are relative to /admin/. */
export const test = base.extend<{ editor: Page }, { editorCookies: Cookie[] }>({
  // A new code replaces the previous one, so two files that use this must not run in parallel.
  editorCookies: [
    async ({ browser }, provide) => {
      const context = await browser.newContext(BROWSER_OPTIONS);
      await signInEditor(await context.newPage());
      const cookies = await context.cookies();
      await context.close();
      await provide(cookies);
    },
    { scope: 'worker' },
  ],

  editor: async ({ browser, editorCookies }, provide) => {
    const context = await browser.newContext(BROWSER_OPTIONS);
    await context.addCookies(editorCookies);
    await provide(await context.newPage());
    await context.close();
  },
});

export async function previewImport(editor: Page, filePath: string): Promise<void> {
  await editor.goto('import');
  await editor.getByLabel('Excel or CSV file').setInputFiles(filePath);
  await clickButton(editor, 'Preview the changes');
  await expect(editor.getByRole('heading', { name: 'Import preview' })).toBeVisible();
}
