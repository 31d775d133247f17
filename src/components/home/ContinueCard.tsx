import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LinkCard } from '@/components/study/LinkCard';
import { useTextSpace } from '@/components/study/useTextSpace';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { estimateMinutes, getResumeStage, type ResumeTarget } from '@/domain/chapterRun';
import { preventWordBreaks } from '@/domain/lineBreaks';
import { formatChapterTitle } from '@/lib/format';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

/** The longest title that fits on one line beside the ring at the larger size. */
const MAX_LARGE_TITLE_LENGTH = 8;

interface ContinueCardProps {
  target: ResumeTarget;
  /** A screen has one hero, so the card is a row while the daily question is the hero. */
  isHero: boolean;
  isPending: boolean;
  onPress: () => void;
}

export function ContinueCard({
  target,
  isHero,
  isPending,
  onPress,
}: ContinueCardProps): ReactElement {
  const { tw } = useTheme();
  const translator = useTranslation();
  const { t } = translator;
  const isNarrow = useTextSpace() !== 'regular';
  const { chapter, resumeIndex } = target;
  const title = formatChapterTitle(chapter, translator);
  const stage = getResumeStage(target);
  const actionLabel = t(`home.resume.${stage}Action`, { number: resumeIndex + 1 });
  const finishedCount = stage === 'repeat' ? chapter.questionCount : resumeIndex;
  const remainingCount = chapter.questionCount - finishedCount;
  const isTitleLarge = !isNarrow && title.length <= MAX_LARGE_TITLE_LENGTH;

  if (!isHero) {
    return (
      <LinkCard
        leading={<IconTile icon="play" tone="accent" />}
        title={actionLabel}
        subtitle={title}
        isPending={isPending}
        onPress={onPress}
      />
    );
  }
  return (
    <HeroCard style={tw`gap-4 pb-4`}>
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`flex-1 items-start`}>
          <Chip tone="hero" icon="play" label={t(`home.resume.${stage}Label`)} style={tw`mb-2`} />
          <AppText variant={isTitleLarge ? 'title1' : 'title2'} color="onHero">
            {preventWordBreaks(title)}
          </AppText>
          <AppText variant="note" color="onHeroSecondary">
            {stage === 'repeat'
              ? t('study.correctOfAnswered', {
                  answeredCount: chapter.answeredCount,
                  correctCount: chapter.correctCount,
                })
              : t('home.resume.remaining', {
                  count: remainingCount,
                  minutes: estimateMinutes(remainingCount),
                })}
          </AppText>
        </View>
        <ProgressRing
          fraction={finishedCount / chapter.questionCount}
          size={80}
          strokeWidth={8}
          label={t('home.resume.position', { count: finishedCount, total: chapter.questionCount })}
        >
          <AppText variant="title2" color="onHero" isNumeric allowFontScaling={false}>
            {finishedCount}
          </AppText>
          <AppText
            variant="caption"
            weight="bold"
            color="onHeroSecondary"
            isNumeric
            allowFontScaling={false}
            style={tw`-mt-1`}
          >
            {`/ ${chapter.questionCount}`}
          </AppText>
        </ProgressRing>
      </View>
      <Button variant="accent" label={actionLabel} isPending={isPending} onPress={onPress} />
    </HeroCard>
  );
}
