import { createEmailAddress } from '../../support/accounts';
import type { Scenario } from '../scenario';
import { abortRequests, stubResponse } from './actions';

export const signInScenarios: Scenario[] = [
  {
    name: 'e-mail sign-in',
    async run({ page, t, getButton, getText, inspectState }) {
      await page.goto('/');
      await inspectState('welcome', getButton('auth.welcome.email'));

      await getButton('auth.welcome.email').click();
      const addressInput = page.getByRole('textbox', { name: t('auth.email.label') });
      await inspectState('welcome-email', addressInput);

      await addressInput.fill('haruka@');
      await getButton('auth.email.submit').click();
      await inspectState('welcome-email-invalid', getText('auth.errors.invalidEmail'));

      await addressInput.fill(createEmailAddress());
      await getButton('auth.email.submit').click();
      const codeInput = page.getByRole('textbox', { name: t('auth.code.label') });
      await codeInput.pressSequentially('4827');
      await inspectState('welcome-code', codeInput);

      await codeInput.pressSequentially('11');
      await inspectState('welcome-code-invalid', getText('auth.errors.invalidCode'));
    },
  },
  {
    name: 'provider sign-in',
    async run({ page, getButton, getText, inspectState }) {
      await abortRequests(page, '/auth/oauth');
      await page.goto('/');
      await getButton('auth.welcome.google').click();
      await inspectState('welcome-failed', getText('auth.welcome.failed'), { isScrolled: true });

      await stubResponse(page, '/auth/oauth', { code: 'email_code_required' }, 409);
      await getButton('auth.welcome.google').click();
      await inspectState('welcome-linking-code', getText('auth.code.linking'));
    },
  },
];
