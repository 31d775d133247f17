import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Mascot } from '@/components/mascots/Mascot';
import { LinkCard } from '@/components/study/LinkCard';
import { useOffer } from '@/hooks/useBilling';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

export function UpsellCard({ lockedChapterCount }: { lockedChapterCount: number }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTrialEligible = useOffer().data?.isTrialEligible;
  return (
    <View style={tw`pt-3`}>
      <LinkCard
        variant="warning"
        leading={<Mascot height={54} color="gold" face="open" rotation={-4} />}
        title={t('home.upsell.title', { count: lockedChapterCount })}
        subtitle={t(isTrialEligible ? 'home.upsell.trial' : 'home.upsell.subscription')}
        onPress={() => navigation.navigate('Paywall')}
      />
    </View>
  );
}
