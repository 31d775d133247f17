import { addDays } from 'date-fns';

import type { Entitlement } from '@/api/generated';

import type { Scenario } from '../scenario';
import { getChapterRow, setStoreBehavior, stubResponse } from './actions';

function createEntitlement(state: 'expired' | 'grace'): Entitlement {
  const isInGrace = state === 'grace';
  const expiresAt = addDays(new Date(), isInGrace ? 5 : -5).toISOString();
  return { state, trialUsed: true, expiresAt, willRenew: isInGrace };
}

export const paywallScenarios: Scenario[] = [
  {
    name: 'trial',
    async run(context) {
      const { page, signIn, getButton, getText, openTab, inspectState } = context;
      await signIn({ login: 'new' });
      await getChapterRow(context, 2).click();
      await inspectState('paywall', getButton('paywall.startTrial'));

      await setStoreBehavior(page, 'cancel');
      await getButton('paywall.startTrial').click();
      await inspectState('paywall-cancelled', getText('paywall.problems.cancelled.title'));

      await setStoreBehavior(page, 'succeed');
      await getButton('paywall.startTrial').click();
      await openTab('Settings');
      await getButton('paywall.status.trial.title').click();
      await inspectState('paywall-subscribed', getButton('paywall.manage'));
    },
  },
  {
    name: 'expired subscription',
    async run({ page, signIn, getButton, getText, openTab, inspectState }) {
      await stubResponse(page, '/entitlement', createEntitlement('expired'));
      await signIn({ login: 'new' });
      await openTab('Settings');
      await inspectState('settings-expired', getButton('paywall.status.expired.title'));

      await getButton('paywall.status.expired.title').click();
      await setStoreBehavior(page, 'decline');
      await getButton('paywall.subscribe', { price: '¥480' }).click();
      await inspectState('paywall-declined', getText('paywall.problems.declined.title'));
    },
  },
  {
    name: 'grace period',
    async run({ page, signIn, getButton, openTab, inspectState }) {
      await stubResponse(page, '/entitlement', createEntitlement('grace'));
      await signIn({ login: 'new' });
      await openTab('Settings');
      await inspectState('settings-grace', getButton('paywall.status.grace.title'));
    },
  },
  {
    name: 'unavailable store',
    async run(context) {
      const { page, signIn, getText, inspectState } = context;
      await page.addInitScript(() =>
        window.addEventListener('DOMContentLoaded', () => {
          santakuFakes.billing.behavior = 'unavailable';
        }),
      );
      await signIn({ login: 'new' });
      await getChapterRow(context, 2).click();
      await inspectState('paywall-unavailable', getText('paywall.unavailable.title'));
    },
  },
];
