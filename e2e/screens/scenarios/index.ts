import type { Scenario } from '../scenario';
import { builderScenarios } from './builder';
import { failureScenarios } from './failures';
import { longContentScenarios } from './longContent';
import { paywallScenarios } from './paywall';
import { quizScenarios } from './quiz';
import { settingsScenarios } from './settings';
import { signInScenarios } from './signIn';
import { studyScenarios } from './study';

/** Every screen and state of the app, for the screenshots and the accessibility scan. */
export const SCENARIOS: Scenario[] = [
  ...signInScenarios,
  ...studyScenarios,
  ...quizScenarios,
  ...builderScenarios,
  ...longContentScenarios,
  ...settingsScenarios,
  ...paywallScenarios,
  ...failureScenarios,
];
