import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { LegalLinks } from '@/components/legal/LegalLinks';
import { HeroScrollView } from '@/components/ui/HeroScrollView';
import { Screen } from '@/components/ui/Screen';
import { useIsCompactScreen } from '@/components/ui/useIsCompactScreen';

import { BenefitList } from './BenefitList';

/** Above it, a pinned footer would leave no room for the price. */
const MAX_PINNED_FOOTER_FONT_SCALE = 1.3;

interface PaywallLayoutProps {
  hero: ReactNode;
  /** The price, or whatever replaces it. */
  card: ReactNode;
  /** The footer's notices and buttons. */
  children: ReactNode;
}

export function PaywallLayout({ hero, card, children }: PaywallLayoutProps): ReactElement {
  // A short screen shows the card first, so that the price is visible beside the purchase button.
  const isCardFirst = useIsCompactScreen();
  const isFooterPinned = useWindowDimensions().fontScale <= MAX_PINNED_FOOTER_FONT_SCALE;
  const footer = (
    <>
      {children}
      <LegalLinks />
    </>
  );
  return (
    <Screen hasHero footer={isFooterPinned && footer}>
      <HeroScrollView hero={hero}>
        {isCardFirst && card}
        <BenefitList />
        {!isCardFirst && card}
        {!isFooterPinned && footer}
      </HeroScrollView>
    </Screen>
  );
}
