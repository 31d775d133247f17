import type { Locator, Page } from '@playwright/test';

import type { Translate, TranslationKey } from '@/lib/i18n';
import type { TabParamList } from '@/navigation/types';

import type { SignIn } from '../support/test';

export interface InspectOptions {
  /** Scrolls `marker` to the center. Otherwise the screen is scrolled to its top. */
  isScrolled?: boolean;
}

export interface ScenarioContext {
  page: Page;
  signIn: SignIn;
  t: Translate;
  /** The button whose name starts with the translation of `key`. */
  getButton: (key: TranslationKey, values?: Parameters<Translate>[1]) => Locator;
  getText: (key: TranslationKey, values?: Parameters<Translate>[1]) => Locator;
  openTab: (name: keyof TabParamList) => Promise<void>;
  /** Declares a state, which lasts for as long as `marker` is visible. */
  inspectState: (name: string, marker: Locator, options?: InspectOptions) => Promise<void>;
}

/** A path through the app. It declares each state that it reaches with `inspectState`. */
export interface Scenario {
  name: string;
  /** The screen keeps a measurement of its first layout, so it cannot be resized in place. */
  hasFixedViewport?: boolean;
  run: (context: ScenarioContext) => Promise<void>;
}
