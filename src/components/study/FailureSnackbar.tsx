import type { ReactElement } from 'react';

import { getFailureKind, isForbidden } from '@/api/errors';
import { Snackbar } from '@/components/ui/Snackbar';
import { useTranslation } from '@/lib/i18n';

interface FailureSnackbarProps {
  request: { error: Error | null; isEmpty?: boolean; reset: () => void };
}

/** Reports a failed request that the learner started. A 403 opens the Paywall instead. */
export function FailureSnackbar({
  request: { error, isEmpty, reset },
}: FailureSnackbarProps): ReactElement | null {
  const { t } = useTranslation();
  if (isEmpty) return <Snackbar message={t('study.noQuestions')} onDismiss={reset} />;
  if (!error || isForbidden(error)) return null;
  return <Snackbar message={t(`common.errors.${getFailureKind(error)}.title`)} onDismiss={reset} />;
}
