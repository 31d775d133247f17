import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Mascot } from '@/components/mascots/Mascot';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

interface ReviewHeroProps {
  dueCount: number;
  storedCount: number;
  onSolveAll: () => void;
  onRandom: () => void;
}

export function ReviewHero({
  dueCount,
  storedCount,
  onSolveAll,
  onRandom,
}: ReviewHeroProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const hasDueItems = dueCount > 0;
  return (
    <HeroCard style={tw`gap-2 py-4`}>
      <View style={tw`flex-row items-center`}>
        <View
          accessible
          role="group"
          aria-label={t('review.summary', { dueCount, storedCount })}
          style={tw`flex-1`}
        >
          <AppText variant="label" color="onHeroSecondary">
            {t(hasDueItems ? 'review.dueToday' : 'review.nothingDue')}
          </AppText>
          <View style={tw`flex-row flex-wrap items-baseline gap-x-1`}>
            <AppText variant="display" color="onHero" isNumeric>
              {dueCount}
            </AppText>
            <AppText variant="headline" color="onHero">
              {t('study.questionUnit')}
            </AppText>
            <AppText variant="note" color="onHeroSecondary">
              {t('review.storedTotal', { count: storedCount })}
            </AppText>
          </View>
        </View>
        <Mascot
          height={isNarrow ? 60 : 76}
          color="gold"
          face={hasDueItems ? 'smile' : 'joy'}
          hasPencil={hasDueItems}
          rotation={-4}
        />
      </View>
      <View style={tw`flex-row flex-wrap gap-2.5`}>
        <Button
          variant="accent"
          icon={isNarrow ? undefined : 'play'}
          label={t('review.solveAll')}
          onPress={onSolveAll}
          style={tw`grow-2`}
        />
        <Button
          variant="secondaryOnHero"
          icon={isNarrow ? undefined : 'shuffle'}
          label={t('review.random')}
          onPress={onRandom}
          style={tw`grow`}
        />
      </View>
    </HeroCard>
  );
}
