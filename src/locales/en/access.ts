import type { access as ja } from '@/locales/ja/access';
import type { Translation } from '@/locales/types';

export const access: Translation<typeof ja> = {
  locked: {
    title: 'Available with Premium',
    message: 'Santaku Premium opens every chapter, past questions and your review list.',
    unlock: 'See Premium',
  },
  notifiedQuestion: {
    lockedTitle: 'This question is now locked',
    lockedMessage: 'Past questions are part of Premium. Today’s question is free.',
    missingTitle: 'This question is no longer available',
    missingMessage: 'Try today’s question instead.',
    openToday: 'Solve today’s question',
  },
};
