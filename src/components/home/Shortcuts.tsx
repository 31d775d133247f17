import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PracticeEntry } from '@/api/generated';
import { useTextSpace } from '@/components/study/useTextSpace';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { applyToResults } from '@/domain/pendingResults';
import { usePracticeEntries } from '@/hooks/useDaily';
import { useHasAccess } from '@/hooks/useEntitlement';
import { usePendingResults } from '@/hooks/usePendingResults';
import { useReviewCount } from '@/hooks/useReview';
import { joinLabelParts } from '@/lib/format';
import { useTranslation, type Translate } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';
import type { Tone } from '@/lib/themeTokens';

function describePractice(entries: PracticeEntry[], hasAccess: boolean, t: Translate): string {
  const unsolvedCount = entries.filter(({ verdict }) => verdict === null).length;
  if (entries.length === 0) return t('home.practice.empty');
  return hasAccess && unsolvedCount > 0
    ? t('home.practice.unsolved', { count: unsolvedCount })
    : t('home.practice.total', { count: entries.length });
}

export function Shortcuts(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasAccess = useHasAccess();
  const isSideBySide = useTextSpace() !== 'minimal';
  const reviewCount = useReviewCount();
  const entries = usePendingResults(usePracticeEntries().data, applyToResults) ?? [];
  return (
    <View style={tw.style('gap-2.5', { 'flex-row': isSideBySide })}>
      <Shortcut
        icon="albums"
        tone="primary"
        title={t('study.practiceCollection')}
        subtitle={describePractice(entries, hasAccess === true, t)}
        onPress={() => navigation.navigate('PracticeCollection')}
      />
      <Shortcut
        icon="bookmarks"
        tone="warning"
        title={t('study.tabs.Review')}
        subtitle={t('study.storedCount', { count: reviewCount })}
        isLocked={hasAccess === false}
        onPress={() => navigation.navigate('Tabs', { screen: 'Review' })}
      />
    </View>
  );
}

interface ShortcutProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  isLocked?: boolean;
  onPress: () => void;
}

function Shortcut({ icon, tone, title, subtitle, isLocked, onPress }: ShortcutProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const textSpace = useTextSpace();
  const isNarrow = textSpace === 'narrow';
  return (
    <Card
      aria-label={joinLabelParts([title, subtitle, isLocked && t('common.locked')])}
      onPress={onPress}
      style={tw.style(
        'min-h-17 p-3',
        textSpace !== 'minimal' && 'flex-1',
        isNarrow ? 'gap-1.5' : 'flex-row items-center gap-2.5',
      )}
    >
      <IconTile icon={icon} tone={tone} size={isNarrow ? 'small' : 'medium'} />
      <View style={tw`shrink`}>
        <View style={tw`flex-row items-center gap-1`}>
          <AppText variant="headline" style={tw`shrink leading-5`}>
            {title}
          </AppText>
          {isLocked && <Icon name="lock-closed" size={13} color="borderStrong" />}
        </View>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
    </Card>
  );
}
