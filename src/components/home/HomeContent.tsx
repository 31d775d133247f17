import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Chapter, DailyQuestion, Progress } from '@/api/generated';
import { ChapterRow } from '@/components/home/ChapterRow';
import { ContinueCard } from '@/components/home/ContinueCard';
import { DailyCard } from '@/components/home/DailyCard';
import { HomeHeader } from '@/components/home/HomeHeader';
import { Shortcuts } from '@/components/home/Shortcuts';
import { StreakPill } from '@/components/home/StreakPill';
import { UpsellCard } from '@/components/home/UpsellCard';
import { FailureSnackbar } from '@/components/study/FailureSnackbar';
import { LinkCard } from '@/components/study/LinkCard';
import { StudyList } from '@/components/study/StudyList';
import { IconTile } from '@/components/ui/IconTile';
import { ListCell } from '@/components/ui/ListCell';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { countQuestions, findResumeTarget } from '@/domain/chapterRun';
import { useQuizLauncher } from '@/hooks/useQuizLauncher';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

interface HomeContentProps {
  chapters: Chapter[];
  daily: DailyQuestion | null;
  progress: Progress;
}

export function HomeContent({ chapters, daily, progress }: HomeContentProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const launcher = useQuizLauncher();
  const resumeTarget = findResumeTarget(chapters, progress.resume);
  const isDailyHero = daily?.verdict === null;
  const lockedChapterCount = chapters.filter(({ isLocked }) => isLocked).length;
  const questionCount = countQuestions(chapters);

  const header = (
    <View style={tw`gap-3 pb-3`}>
      <HomeHeader trailing={<StreakPill dayCount={progress.currentStreak} />} />
      <DailyCard daily={daily} />
      {resumeTarget && (progress.resume !== null || !isDailyHero) && (
        <ContinueCard
          target={resumeTarget}
          isHero={!isDailyHero}
          isPending={launcher.pendingSource?.type === 'chapter'}
          onPress={() => launcher.resumeChapter(resumeTarget)}
        />
      )}
      <Shortcuts />
      <LinkCard
        leading={<IconTile icon="shuffle" />}
        title={t('home.mixedDrill.title')}
        subtitle={t('home.mixedDrill.subtitle')}
        isPending={launcher.pendingSource?.type === 'mixedDrill'}
        onPress={() => launcher.launchQuiz({ type: 'mixedDrill' }, { type: 'mixedDrill' })}
      />
      <SectionHeader
        title={t('home.chapters.title')}
        detail={t('home.chapters.summary', { chapterCount: chapters.length, questionCount })}
      />
    </View>
  );

  return (
    <>
      <StudyList
        collapsedTitle={t('study.tabs.Home')}
        data={chapters}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === chapters.length - 1}>
            <ChapterRow chapter={item} />
          </ListCell>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={
          lockedChapterCount > 0 ? <UpsellCard lockedChapterCount={lockedChapterCount} /> : null
        }
      />
      <FailureSnackbar request={launcher} />
    </>
  );
}
