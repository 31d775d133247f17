import { test as base } from '@playwright/test';

import { updateSettings, type Session, type SettingsUpdate } from '@/api/generated';

import { API_URL_KEY, SESSION_KEY } from '../../dev/browser/storageKeys';
import type { TestLogin } from '../../dev/fakes/identity';
import { createEmailSession, createTestLoginSession, subscribe } from './accounts';
import { API_URL, APP_URL } from './environment';

export { expect } from '@playwright/test';

interface SignInOptions {
  /** Without it, the account is new. "free" and "history" are shared between tests. */
  login?: TestLogin;
  isSubscribed?: boolean;
  settings?: SettingsUpdate;
  /** Runs before the app opens, to store data through the API. */
  arrange?: (session: Session) => Promise<unknown>;
}

/** Signs in through the API and opens the app on Home. */
export type SignIn = (options?: SignInOptions) => Promise<Session>;

export const test = base.extend<{ signIn: SignIn }>({
  storageState: {
    cookies: [],
    origins: [{ origin: APP_URL, localStorage: [{ name: API_URL_KEY, value: API_URL }] }],
  },

  context: async ({ context }, provide) => {
    await context.addInitScript(() => {
      const sheet = new CSSStyleSheet();
      sheet.replaceSync('[data-testid="developer-panel-handle"] { display: none !important }');
      document.adoptedStyleSheets.push(sheet);
    });
    await provide(context);
  },

  signIn: async ({ page }, provide) => {
    await provide(async ({ login, isSubscribed, settings, arrange } = {}) => {
      const session = await (login ? createTestLoginSession(login) : createEmailSession());
      if (isSubscribed) {
        await subscribe(session);
      }
      if (settings) {
        await updateSettings({ body: settings, auth: session.token });
      }
      await arrange?.(session);
      // Stores the session once per token, so that a reload after sign-out stays signed out.
      await page.addInitScript(
        ({ key, value }) => {
          if (sessionStorage.getItem(value.token) === null) {
            sessionStorage.setItem(value.token, 'stored');
            localStorage.setItem(key, JSON.stringify(value));
          }
        },
        { key: SESSION_KEY, value: session },
      );
      await page.goto('/');
      return session;
    });
  },
});
