import { access } from './access';
import { auth } from './auth';
import { common } from './common';
import { quiz } from './quiz';

export const ja = {
  access,
  auth,
  common,
  quiz,
};
