import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { countQuestions } from '@/domain/chapterRun';
import { useChapters } from '@/hooks/useChapters';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

const BENEFITS = [
  { name: 'chapters', icon: 'library' },
  { name: 'practice', icon: 'albums' },
  { name: 'review', icon: 'bookmarks' },
] as const;

export function BenefitList(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { data: chapters } = useChapters();

  function getTitle(name: (typeof BENEFITS)[number]['name']): string {
    if (name !== 'chapters' || !chapters) return t(`paywall.benefits.${name}.title`);
    return t('paywall.benefits.chapters.titleWithCounts', {
      chapterCount: chapters.length,
      questionCount: countQuestions(chapters),
    });
  }

  return (
    <View style={tw`gap-4 pb-3 pt-1`}>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} accessible style={tw`flex-row items-center gap-3`}>
          <IconTile icon={icon} />
          <View style={tw`flex-1`}>
            <AppText variant="headline">{getTitle(name)}</AppText>
            <AppText variant="note" color="textSecondary">
              {t(`paywall.benefits.${name}.message`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
