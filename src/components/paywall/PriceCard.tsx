import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';
import type { Offer } from '@/services/types';

import { TrialTimeline } from './TrialTimeline';

/** The stores require the billed amount to be more prominent than the trial. */
export function PriceCard({ offer: { price, isTrialEligible } }: { offer: Offer }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <Card variant="selected" style={tw`gap-3 py-3`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1`}>
        <View accessible style={tw`max-w-full flex-row flex-wrap items-baseline gap-x-1`}>
          <AppText variant="title1" isNumeric style={tw`text-[32px] leading-10`}>
            {price}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {t('paywall.period')}
          </AppText>
        </View>
        <Chip
          tone="primary"
          label={t(isTrialEligible ? 'paywall.trialBadge' : 'paywall.cancelBadge')}
        />
      </View>
      {isTrialEligible && (
        <View style={tw`border-t border-border pt-3`}>
          <TrialTimeline price={price} />
        </View>
      )}
    </Card>
  );
}

export function PriceCardSkeleton(): ReactElement {
  const { tw } = useTheme();
  return (
    <View>
      <Skeleton>
        <Card style={tw`gap-5`}>
          <SkeletonBlock style={tw`h-9 w-36`} />
          <SkeletonBlock style={tw`h-20 rounded-tile`} />
        </Card>
      </Skeleton>
    </View>
  );
}
