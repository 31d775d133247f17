import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, useMemo, type ReactElement } from 'react';

import { AccountSync } from '@/components/app/AccountSync';
import { NotificationTapHandler } from '@/components/app/NotificationTapHandler';
import { SessionContext } from '@/hooks/useSession';
import { useTheme } from '@/lib/theme';
import { ChapterDetailScreen } from '@/screens/ChapterDetailScreen';
import { PaywallScreen } from '@/screens/PaywallScreen';
import { PracticeCollectionScreen } from '@/screens/PracticeCollectionScreen';
import { QuestionExplanationScreen } from '@/screens/QuestionExplanationScreen';
import { QuizScreen } from '@/screens/QuizScreen';
import { SentenceBuilderScreen } from '@/screens/SentenceBuilderScreen';
import { WelcomeScreen } from '@/screens/WelcomeScreen';

import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** On iOS 26 a sideways drag anywhere goes back, and a run would read a sliding tap as quitting. */
const RUN_OPTIONS = { fullScreenGestureEnabled: false };

export function RootNavigator(): ReactElement {
  const isSignedIn = use(SessionContext) !== null;
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="ChapterDetail" component={ChapterDetailScreen} />
            <Stack.Screen name="PracticeCollection" component={PracticeCollectionScreen} />
            <Stack.Screen name="Quiz" component={QuizScreen} options={RUN_OPTIONS} />
            <Stack.Screen name="QuestionExplanation" component={QuestionExplanationScreen} />
            <Stack.Screen
              name="SentenceBuilder"
              component={SentenceBuilderScreen}
              options={RUN_OPTIONS}
            />
            {/* A native modal would cover the sheets, which render in the root view on iOS. */}
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              options={{ animation: 'slide_from_bottom' }}
            />
          </>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
      </Stack.Navigator>
      {isSignedIn && <AccountSync />}
      {isSignedIn && <NotificationTapHandler />}
    </NavigationContainer>
  );
}
