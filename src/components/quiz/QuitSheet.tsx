import type { ReactElement } from 'react';

import { Mascot } from '@/components/mascots/Mascot';
import type { QuitConfirmation } from '@/components/quiz/useQuitConfirmation';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useTranslation } from '@/lib/i18n';

interface QuitSheetProps {
  confirmation: QuitConfirmation;
  savedAnswerCount: number;
}

export function QuitSheet({ confirmation, savedAnswerCount }: QuitSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      isOpen={confirmation.isOpen}
      onClose={confirmation.cancel}
      illustration={<Mascot height={92} color="gold" face="smile" hasPencil rotation={-4} />}
      title={t('quiz.quit.title')}
      message={
        savedAnswerCount > 0
          ? t('quiz.quit.saved', { count: savedAnswerCount })
          : t('quiz.quit.unanswered')
      }
      primaryAction={{ label: t('quiz.quit.resume'), onPress: confirmation.cancel }}
      secondaryAction={{ label: t('quiz.quit.confirm'), onPress: confirmation.confirm }}
    />
  );
}
