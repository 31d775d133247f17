import type { ja } from '@/locales/ja';
import type { Translation } from '@/locales/types';

import { common } from './common';

export const en: Translation<typeof ja> = {
  common,
};
