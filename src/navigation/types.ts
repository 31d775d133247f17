import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Question } from '@/api/generated';

export type TabParamList = {
  Home: undefined;
  Review: undefined;
  Progress: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ChapterDetail: { chapterId: string };
  PracticeCollection: undefined;
  /** The run is in the quiz session store. */
  Quiz: undefined;
  /** `chosenIndex` is null for a timeout and absent when there is no answer to show. */
  QuestionExplanation: { question: Question; chosenIndex?: number | null };
  SentenceBuilder: { chapterId: string };
  Paywall: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
