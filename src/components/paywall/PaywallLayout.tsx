import type { ReactElement, ReactNode } from 'react';

import { LegalLinks } from '@/components/legal/LegalLinks';
import { HeroScrollView } from '@/components/ui/HeroScrollView';
import { Screen } from '@/components/ui/Screen';
import { useIsCompactScreen } from '@/components/ui/useIsCompactScreen';
import { useIsLargeText } from '@/components/ui/useIsLargeText';

import { BenefitList } from './BenefitList';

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
  // With large text, a pinned footer would leave no room for the price.
  const isFooterPinned = !useIsLargeText();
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
