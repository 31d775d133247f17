import type { Page } from '@playwright/test';

import type { TabParamList } from '@/navigation/types';

import { getEmailCode } from './accounts';
import { clickButton } from './quiz';
import { expect } from './test';

export async function requestCode(page: Page, email: string): Promise<void> {
  await clickButton(page, 'Continue with e-mail');
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await clickButton(page, 'Send code');
  await expect(page.getByRole('textbox', { name: 'Verification code' })).toBeFocused();
}

export async function signInWithEmail(page: Page, email: string): Promise<void> {
  await requestCode(page, email);
  await page.keyboard.type(await getEmailCode(email));
  await expect(page.getByRole('button', { name: /^Chapter 1: / })).toBeVisible();
}

export async function openTab(page: Page, name: keyof TabParamList): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Taps a row of Settings, and then the button of the same name in its sheet. */
export async function confirmAccountAction(
  page: Page,
  name: 'Sign out' | 'Delete account',
): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await expect(page.getByRole('button', { name: 'Continue with e-mail' })).toBeVisible();
}

export async function openPaywall(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Chapter 2: / }).click();
  await expect(page.getByText('¥480', { exact: true })).toBeVisible();
}
