import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Chapter } from '@/api/generated';
import { Mascot } from '@/components/mascots/Mascot';
import { useTextSpace } from '@/components/study/useTextSpace';
import { AppText } from '@/components/ui/AppText';
import { HeroHeader } from '@/components/ui/HeroHeader';
import { IconButton } from '@/components/ui/IconButton';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { preventWordBreaks } from '@/domain/lineBreaks';
import { getScorePercent } from '@/domain/score';
import { getLocalizedTitle } from '@/lib/format';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

/** A longer title would take more than two lines at the larger size. */
const MAX_LARGE_TITLE_LENGTH = 24;

/** Without `chapter`, only the back button shows. */
export function ChapterHero({ chapter }: { chapter: Chapter | undefined }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeroHeader>
      <IconButton
        variant="hero"
        icon="chevron-back"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <View style={tw`mt-2 min-h-23 flex-row items-center gap-3`}>
        {chapter && <ChapterSummary chapter={chapter} />}
      </View>
    </HeroHeader>
  );
}

function ChapterSummary({ chapter }: { chapter: Chapter }): ReactElement {
  const { tw } = useTheme();
  const { t, locale } = useTranslation();
  const isNarrow = useTextSpace() !== 'regular';
  const { order, questionCount, answeredCount, correctCount } = chapter;
  const hasAnswers = answeredCount > 0;
  const title = getLocalizedTitle(chapter, locale);
  const isTitleLarge = !isNarrow && title.length <= MAX_LARGE_TITLE_LENGTH;
  return (
    <>
      <View style={tw`flex-1 gap-0.5`}>
        <AppText variant="label" color="onHeroSecondary">
          {t('common.chapterNumber', { order })}
        </AppText>
        <AppText role="heading" variant={isTitleLarge ? 'title1' : 'title2'} color="onHero">
          {preventWordBreaks(title)}
        </AppText>
        <AppText variant="note" color="onHeroSecondary">
          {hasAnswers
            ? t('chapter.summary', { questionCount, answeredCount, correctCount })
            : t('common.questionCount', { count: questionCount })}
        </AppText>
      </View>
      {hasAnswers ? (
        <ScoreRing size="medium" percent={getScorePercent(correctCount, answeredCount)} />
      ) : (
        <Mascot height={84} color="gold" face="smile" hasPencil />
      )}
    </>
  );
}
