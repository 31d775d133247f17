import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { isForbidden } from '@/api/errors';
import { getLowAccuracyDrill, getMixedDrill, getQuestion, type Question } from '@/api/generated';
import { createChapterQuestionsQuery } from '@/api/queries';

export type QuestionSource =
  | { type: 'question'; questionId: string }
  | { type: 'chapter'; chapterId: string }
  | { type: 'mixedDrill' }
  | { type: 'lowAccuracyDrill' };

/** Loads questions in response to a tap. A 403 opens the Paywall if the screen is still focused. */
export function useLoadQuestions(): UseMutationResult<Question[], Error, QuestionSource> {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  async function fetchQuestions(source: QuestionSource): Promise<Question[]> {
    switch (source.type) {
      case 'question':
        return [(await getQuestion({ path: { id: source.questionId } })).data];
      case 'chapter':
        return queryClient.fetchQuery(createChapterQuestionsQuery(source.chapterId));
      case 'mixedDrill':
        return (await getMixedDrill()).data;
      case 'lowAccuracyDrill':
        return (await getLowAccuracyDrill()).data;
    }
  }

  return useMutation({
    mutationFn: fetchQuestions,
    onError: (error) => {
      if (isForbidden(error) && navigation.isFocused()) {
        navigation.navigate('Paywall');
      }
    },
  });
}
