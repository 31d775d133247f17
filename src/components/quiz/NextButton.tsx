import type { ReactElement } from 'react';

import { useInputLock } from '@/components/quiz/useInputLock';
import { Button } from '@/components/ui/Button';
import { useTranslation } from '@/lib/i18n';

export function NextButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const isLocked = useInputLock();
  return <Button label={t('quiz.next')} onPress={onPress} isLocked={isLocked} />;
}
