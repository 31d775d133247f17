import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Entitlement } from '@/api/generated';
import { Mascot } from '@/components/mascots/Mascot';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { formatDate } from '@/lib/format';
import { useTranslation, type Translator } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

const MASCOT_FACES = {
  none: 'open',
  trial: 'joy',
  active: 'smile',
  grace: 'worried',
  expired: 'sleep',
} as const;

const HERO_COLORS = { title: 'onHero', detail: 'onHeroSecondary' } as const;
const CARD_COLORS = { title: 'textPrimary', detail: 'textSecondary' } as const;

function getDetail(entitlement: Entitlement, { t, locale }: Translator): string | null {
  const { state, expiresAt, willRenew } = entitlement;
  if (state === 'none' || state === 'expired') return t(`paywall.status.${state}.detail`);
  if (expiresAt === null) return null;
  const date = formatDate(expiresAt, 'yearMonthDay', locale);
  if (state === 'grace') return t('paywall.status.paymentDueBy', { date });
  if (!willRenew) return t('paywall.status.endsOn', { date });
  return t(state === 'trial' ? 'paywall.status.chargesOn' : 'paywall.status.renewsOn', { date });
}

interface SubscriptionStatusCardProps {
  entitlement: Entitlement;
  /** Uses the hero gradient, on a screen that has no other hero. */
  isHero?: boolean;
  onPress?: () => void;
}

export function SubscriptionStatusCard({
  entitlement,
  isHero = false,
  onPress,
}: SubscriptionStatusCardProps): ReactElement {
  const { tw } = useTheme();
  const translator = useTranslation();
  const { state } = entitlement;
  const hasGradient = isHero && state !== 'grace';
  const colors = hasGradient ? HERO_COLORS : CARD_COLORS;
  const cardProps = { onPress, style: tw`flex-row items-center gap-3 rounded-card px-4 py-3` };
  const content = (
    <>
      <Mascot height={52} color="gold" face={MASCOT_FACES[state]} />
      <View style={tw`flex-1 gap-0.5`}>
        <AppText variant="headline" color={colors.title}>
          {translator.t(`paywall.status.${state}.title`)}
        </AppText>
        <AppText variant="note" color={colors.detail}>
          {getDetail(entitlement, translator)}
        </AppText>
      </View>
      {onPress && <Icon name="chevron-forward" color={colors.title} />}
    </>
  );

  return hasGradient ? (
    <HeroCard {...cardProps}>{content}</HeroCard>
  ) : (
    <Card {...cardProps} variant={state === 'grace' ? 'warning' : 'selected'}>
      {content}
    </Card>
  );
}
