import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Chapter } from '@/api/generated';
import { MasteryTile } from '@/components/progress/MasteryTile';
import { useTextSpace } from '@/components/study/useTextSpace';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

/** English titles are too long for three columns. */
const COLUMN_WIDTHS = {
  ja: { regular: 'w-[33.3%]', narrow: 'w-[49.9%]', minimal: 'w-full' },
  en: { regular: 'w-[49.9%]', narrow: 'w-[49.9%]', minimal: 'w-full' },
};

export function MasteryMap({ chapters }: { chapters: Chapter[] }): ReactElement {
  const { tw } = useTheme();
  const { t, locale } = useTranslation();
  const columnWidth = COLUMN_WIDTHS[locale][useTextSpace()];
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
