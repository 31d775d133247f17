import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SectionAccuracy } from '@/api/generated';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { getScorePercent } from '@/domain/score';
import { useOpenChapter } from '@/hooks/useOpenChapter';
import type { QuizLauncher } from '@/hooks/useQuizLauncher';
import { getLocalizedTitle } from '@/lib/format';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

interface LowAccuracySectionsProps {
  sections: SectionAccuracy[];
  launcher: QuizLauncher;
}

export function LowAccuracySections({
  sections,
  launcher,
}: LowAccuracySectionsProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDrillLocked = sections.every(({ isLocked }) => isLocked);

  function startDrill(): void {
    if (isDrillLocked) navigation.navigate('Paywall');
    else launcher.launchQuiz({ type: 'lowAccuracyDrill' }, { type: 'lowAccuracyDrill' });
  }

  return (
    <>
      <SectionHeader title={t('progress.lowAccuracy.title')} detail={t('common.score')} />
      {sections.length > 0 ? (
        <Card style={tw`pb-3 pt-2`}>
          {sections.map((section) => (
            <SectionRow key={section.id} section={section} />
          ))}
          <Button
            icon={isDrillLocked ? 'lock-closed' : 'barbell'}
            label={t('progress.lowAccuracy.drill')}
            isPending={launcher.pendingSource !== undefined}
            onPress={startDrill}
            style={tw`mt-2.5`}
          />
        </Card>
      ) : (
        <ListGroup>
          <ListRow
            icon="barbell"
            title={t('progress.lowAccuracy.emptyTitle')}
            subtitle={t('progress.lowAccuracy.emptyMessage')}
          />
        </ListGroup>
      )}
    </>
  );
}

function SectionRow({ section }: { section: SectionAccuracy }): ReactElement {
  const { tw } = useTheme();
  const { t, locale } = useTranslation();
  const openChapter = useOpenChapter();
  const isLargeText = useIsLargeText();
  const percent = getScorePercent(section.correctCount, section.answeredCount);
  const chapterNumber = t('common.chapterNumber', { order: section.chapterOrder });
  const title = getLocalizedTitle(section, locale);
  return (
    <Touchable
      aria-label={`${chapterNumber}, ${title}, ${t('common.score')} ${percent}%`}
      onPress={() => openChapter({ id: section.chapterId, isLocked: section.isLocked })}
      style={tw`flex-row items-center gap-2.5 py-1.5`}
    >
      <View style={tw`flex-1`}>
        <AppText variant="caption" color="textSecondary">
          {chapterNumber}
        </AppText>
        <AppText variant="label">{title}</AppText>
      </View>
      {!isLargeText && <ProgressBar fraction={percent / 100} color="danger" style={tw`w-1/4`} />}
      <AppText variant="label" weight="heavy" isNumeric style={tw`min-w-8 text-right`}>
        {`${percent}%`}
      </AppText>
    </Touchable>
  );
}
