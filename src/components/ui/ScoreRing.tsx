import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { useTranslation } from '@/lib/i18n';

const SIZES = {
  medium: { size: 92, strokeWidth: 9, number: 'title1', unit: 'label', perfectFontSize: 23 },
  large: { size: 140, strokeWidth: 13, number: 'display', unit: 'title2', perfectFontSize: 38 },
} as const;

interface ScoreRingProps {
  percent: number;
  size: keyof typeof SIZES;
}

/** A percentage of correct answers, for a hero background. */
export function ScoreRing({ percent, size }: ScoreRingProps): ReactElement {
  const { t } = useTranslation();
  const { number, unit, perfectFontSize, ...dimensions } = SIZES[size];
  const textProps = { color: 'onHero', isNumeric: true, allowFontScaling: false } as const;
  return (
    <ProgressRing
      {...dimensions}
      fraction={percent / 100}
      label={`${t('common.score')} ${percent}%`}
    >
      <AppText
        {...textProps}
        variant={number}
        style={percent === 100 && { fontSize: perfectFontSize }}
      >
        {percent}
        <AppText {...textProps} variant={unit} weight="heavy">
          %
        </AppText>
      </AppText>
      <AppText variant="caption" weight="bold" color="onHeroSecondary" allowFontScaling={false}>
        {t('common.score')}
      </AppText>
    </ProgressRing>
  );
}
