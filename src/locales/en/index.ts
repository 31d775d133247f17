import type { ja } from '@/locales/ja';
import type { Translation } from '@/locales/types';

import { access } from './access';
import { auth } from './auth';
import { builder } from './builder';
import { chapter } from './chapter';
import { common } from './common';
import { home } from './home';
import { paywall } from './paywall';
import { practice } from './practice';
import { progress } from './progress';
import { quiz } from './quiz';
import { review } from './review';
import { settings } from './settings';
import { study } from './study';

export const en: Translation<typeof ja> = {
  access,
  auth,
  builder,
  chapter,
  common,
  home,
  paywall,
  practice,
  progress,
  quiz,
  review,
  settings,
  study,
};
