import { ApiError, getErrorCode, getFailureKind } from '@/api/errors';
import type { Translate } from '@/lib/i18n';

export function getSignInErrorMessage(error: Error, t: Translate): string {
  if (error instanceof ApiError && error.status === 429) {
    return t('auth.errors.rateLimited', { count: Math.ceil((error.retryAfterSeconds ?? 1) / 60) });
  }
  switch (getErrorCode(error)) {
    case 'invalid_request':
      return t('auth.errors.invalidEmail');
    case 'invalid_code':
      return t('auth.errors.invalidCode');
    default:
      return t(`auth.errors.${getFailureKind(error)}`);
  }
}
