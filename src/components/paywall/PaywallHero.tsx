import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MascotTrio } from '@/components/mascots/MascotTrio';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { HeroHeader } from '@/components/ui/HeroHeader';
import { IconButton } from '@/components/ui/IconButton';
import { useIsCompactScreen } from '@/components/ui/useIsCompactScreen';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

const MASCOT_WIDTH_FRACTION = 0.4;

interface PaywallHeroProps {
  onClose: () => void;
  /** A text button opposite the close button. */
  action?: ReactNode;
}

export function PaywallHero({ onClose, action }: PaywallHeroProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = useIsCompactScreen();
  return (
    <HeroHeader style={isCompact && tw`pb-4`}>
      {/* Enlarged text needs the mascots' space. */}
      {fontScale <= 1.1 && (
        <MascotTrio width={width * MASCOT_WIDTH_FRACTION} style={tw`absolute bottom-0 right-2.5`} />
      )}
      <View style={tw`flex-row items-center justify-between`}>
        <IconButton icon="close" variant="hero" label={t('common.close')} onPress={onClose} />
        {action}
      </View>
      <Chip tone="accent" icon="star" label={t('paywall.product')} style={tw`my-2.5 self-start`} />
      <AppText
        role="heading"
        variant="title2"
        maxFontSizeMultiplier={1.6}
        color="onHero"
        style={!isCompact && tw`text-[25px] leading-9`}
      >
        {t('paywall.title')}
      </AppText>
    </HeroHeader>
  );
}
