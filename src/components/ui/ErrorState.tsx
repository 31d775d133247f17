import type { ReactElement } from 'react';

import { ThinkingIllustration } from '@/components/mascots/ThinkingIllustration';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

const ILLUSTRATIONS = {
  offline: { color: 'gold', icon: 'cloud-offline' },
  timeout: { color: 'mint', icon: 'hourglass' },
  unknown: { color: 'mint', icon: 'alert' },
} as const;

type ErrorStateKind = keyof typeof ILLUSTRATIONS;

interface ErrorStateProps {
  kind: ErrorStateKind;
  onRetry: () => void;
  isRetrying?: boolean;
  unsentAnswerCount?: number;
}

export function ErrorState({
  kind,
  onRetry,
  isRetrying = false,
  unsentAnswerCount = 0,
}: ErrorStateProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const title = t(`common.errors.${kind}.title`);
  useAnnouncement(title);

  return (
    <EmptyState
      illustration={<ThinkingIllustration {...ILLUSTRATIONS[kind]} />}
      title={title}
      message={t(`common.errors.${kind}.message`)}
    >
      {unsentAnswerCount > 0 && (
        <Card style={tw`mb-1 flex-row items-center gap-3 p-3`}>
          <IconTile icon="cloud-upload" />
          <AppText variant="note" color="textSecondary" style={tw`flex-1`}>
            {t('common.unsentAnswers', { count: unsentAnswerCount })}
          </AppText>
        </Card>
      )}
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} isPending={isRetrying} />
    </EmptyState>
  );
}
