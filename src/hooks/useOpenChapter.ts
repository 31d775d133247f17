import { useNavigation } from '@react-navigation/native';

import type { Chapter } from '@/api/generated';

/** Returns a function that opens the chapter, or the Paywall if the chapter is locked. */
export function useOpenChapter(): (chapter: Pick<Chapter, 'id' | 'isLocked'>) => void {
  const navigation = useNavigation();
  return ({ id, isLocked }) =>
    isLocked
      ? navigation.navigate('Paywall')
      : navigation.navigate('ChapterDetail', { chapterId: id });
}
