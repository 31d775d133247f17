import type { ja } from '@/locales/ja';
import type { Translation } from '@/locales/types';

import { access } from './access';
import { auth } from './auth';
import { common } from './common';
import { quiz } from './quiz';

export const en: Translation<typeof ja> = {
  access,
  auth,
  common,
  quiz,
};
