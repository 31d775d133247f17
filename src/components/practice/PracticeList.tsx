import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { PracticeEntry } from '@/api/generated';
import { RestingIllustration } from '@/components/mascots/RestingIllustration';
import {
  describePracticeEntry,
  PracticeEntryContent,
} from '@/components/practice/PracticeEntryContent';
import { FailureSnackbar } from '@/components/study/FailureSnackbar';
import { StudyList } from '@/components/study/StudyList';
import { AppText } from '@/components/ui/AppText';
import { HeroCard } from '@/components/ui/HeroCard';
import { ListCell } from '@/components/ui/ListCell';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TitledMessage } from '@/components/ui/TitledMessage';
import { Touchable } from '@/components/ui/Touchable';
import { buildPracticeRows, type PracticeListRow } from '@/domain/practiceList';
import { useQuizLauncher } from '@/hooks/useQuizLauncher';
import { formatDate } from '@/lib/format';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

export function PracticeList({ entries }: { entries: PracticeEntry[] }): ReactElement {
  const { tw } = useTheme();
  const translator = useTranslation();
  const { t, locale } = translator;
  const navigation = useNavigation();
  const launcher = useQuizLauncher();
  const rows = useMemo(() => buildPracticeRows(entries), [entries]);
  const todayEntry = entries.find(({ isToday }) => isToday);
  const pendingId =
    launcher.pendingSource?.type === 'question' && launcher.pendingSource.questionId;

  function openEntry({ id, isLocked, isToday }: PracticeEntry): void {
    if (isLocked) navigation.navigate('Paywall');
    else launcher.launchQuiz({ type: 'question', questionId: id }, { type: 'daily', isToday });
  }

  function renderEntry(entry: PracticeEntry): ReactElement {
    const Container = entry.isToday ? HeroCard : Touchable;
    return (
      <Container
        aria-label={describePracticeEntry(entry, translator)}
        onPress={() => openEntry(entry)}
        style={entry.isToday ? tw`p-4` : tw`px-3.5 py-2.5`}
      >
        <PracticeEntryContent entry={entry} isPending={entry.id === pendingId} />
      </Container>
    );
  }

  function renderRow({ item: row }: { item: PracticeListRow }): ReactElement {
    return row.type === 'month' ? (
      <SectionHeader
        title={formatDate(row.month, 'yearMonth', locale)}
        detail={t('practice.pastCount', { count: row.entryCount })}
        style={tw`mt-0 pb-2.5 pt-5`}
      />
    ) : (
      <ListCell isFirst={row.isFirst} isLast={row.isLast}>
        {renderEntry(row.entry)}
      </ListCell>
    );
  }

  return (
    <>
      <StudyList
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        ListHeaderComponent={
          <View style={tw`gap-3`}>
            <AppText variant="note" color="textSecondary">
              {t('practice.introduction')}
            </AppText>
            {todayEntry && renderEntry(todayEntry)}
          </View>
        }
        ListEmptyComponent={
          <View style={tw`pt-10`}>
            <TitledMessage
              illustration={<RestingIllustration />}
              title={t('practice.firstDay.title')}
              message={t('practice.firstDay.message')}
            />
          </View>
        }
      />
      <FailureSnackbar request={launcher} />
    </>
  );
}
