import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useTranslation } from '@/lib/i18n';
import type { PlaybackStatus } from '@/services/types';

const APPEARANCES = {
  idle: { icon: 'volume-medium', variant: 'primary' },
  playing: { icon: 'volume-high', variant: 'primary' },
  unavailable: { icon: 'volume-mute', variant: 'muted' },
} as const;

interface AudioButtonProps {
  status: PlaybackStatus;
  /** Stays available after a failure, so that the learner can load the audio again. */
  onPress: () => void;
}

export function AudioButton({ status, onPress }: AudioButtonProps): ReactElement {
  const { t } = useTranslation();
  return <IconButton {...APPEARANCES[status]} label={t('quiz.audio.replay')} onPress={onPress} />;
}
