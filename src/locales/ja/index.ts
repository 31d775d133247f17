import { access } from './access';
import { common } from './common';
import { quiz } from './quiz';

export const ja = {
  access,
  common,
  quiz,
};
