import type { paywall as ja } from '@/locales/ja/paywall';
import type { Translation } from '@/locales/types';

export const paywall: Translation<typeof ja> = {
  product: 'Santaku Premium',
  title: 'Every chapter,\nevery question.',
  restore: 'Restore',
  benefits: {
    chapters: {
      title: 'All chapters and questions',
      titleWithCounts: 'All %{chapterCount} chapters, %{questionCount} questions',
      message: 'Each with an explanation and audio',
    },
    practice: {
      title: 'The whole practice collection',
      message: 'Catch up on the days you missed',
    },
    review: { title: 'Review', message: 'Re-solve your weak questions any time' },
  },
  period: '/ month',
  trialBadge: 'First 3 days free',
  cancelBadge: 'Cancel any time',
  timeline: {
    start: { title: 'Today', message: 'Everything\nunlocks' },
    cancel: { title: 'By day 2', message: 'Cancel and\npay nothing' },
    charge: { message: '%{price} a month\nbegins' },
  },
  startTrial: 'Start 3-day free trial',
  subscribe: 'Subscribe',
  trialTerms:
    'Then %{price} a month, renewing automatically. Cancel in the store 24 hours before the trial ends to pay nothing.',
  terms:
    '%{price} a month renews automatically until you cancel. Cancel any time in your store settings.',
  loadingPrice: 'Getting the price',
  slowStore: 'Still waiting for the store',
  manage: 'Manage subscription',
  continue: 'Keep studying',
  unavailable: {
    title: 'Purchases are unavailable',
    message: 'Santaku can’t reach the store. Chapter 1 and today’s question stay free.',
  },
  problems: {
    cancelled: { title: 'Purchase cancelled', message: 'You haven’t been charged.' },
    declined: {
      title: 'Couldn’t complete the purchase',
      message: 'Check your payment method and try again.',
    },
    unavailable: { title: 'Can’t reach the store', message: 'Wait a moment and try again.' },
    receiptInUse: {
      title: 'Another account has this subscription',
      message: 'Sign in with the Santaku account that bought it.',
    },
    trialAlreadyUsed: {
      title: 'You’ve already had your free trial',
      message: 'Each account gets one. Check the subscription in your store settings.',
    },
    invalidReceipt: {
      title: 'Couldn’t verify the purchase',
      message: 'Check your purchase history in the store, then try Restore.',
    },
    unconfirmed: {
      title: 'Your purchase isn’t confirmed yet',
      message: 'Check your connection, then restore it. You won’t be charged twice.',
    },
    nothingToRestore: {
      title: 'No purchase to restore',
      message: 'Check that this phone uses the store account that subscribed.',
    },
  },
  status: {
    none: { title: 'Free plan', detail: 'Premium opens every chapter and Review' },
    trial: { title: 'Free trial' },
    active: { title: 'Premium is active' },
    grace: { title: 'Payment problem' },
    expired: { title: 'Premium has ended', detail: 'Your progress is saved. Resume any time' },
    chargesOn: 'Billing begins %{date}',
    renewsOn: 'Renews %{date}',
    endsOn: 'Available until %{date}',
    paymentDueBy: 'Update your payment method by %{date}',
  },
};
