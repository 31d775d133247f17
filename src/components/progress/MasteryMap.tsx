import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Chapter } from '@/api/generated';
import { MasteryTile } from '@/components/progress/MasteryTile';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

/** At the default text size, the narrowest screen whose third fits the longest word of a title. */
const MIN_THREE_COLUMN_WIDTH = 360;

export function MasteryMap({ chapters }: { chapters: Chapter[] }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = width / fontScale < MIN_THREE_COLUMN_WIDTH ? 'w-[49.9%]' : 'w-[33.3%]';
  return (
    <>
      <SectionHeader title={t('progress.mastery.title')} detail={t('progress.mastery.detail')} />
      <View style={tw`-m-[3px] flex-row flex-wrap`}>
        {chapters.map((chapter) => (
          <View key={chapter.id} style={tw`p-[3px] ${columnWidth}`}>
            <MasteryTile chapter={chapter} />
          </View>
        ))}
      </View>
    </>
  );
}
