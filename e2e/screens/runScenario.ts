import type { CDPSession, Page } from '@playwright/test';
import { I18n } from 'i18n-js';

import type { Locale, Translate } from '@/lib/i18n';
import { COLORS, type ColorScheme } from '@/lib/themeTokens';
import { en } from '@/locales/en';
import { ja } from '@/locales/ja';

import { expect, test, type SignIn } from '../support/test';
import type { Device } from './devices';
import type { Scenario, ScenarioContext } from './scenario';

const COLOR_SCHEMES = ['dark', 'light'] as const;
const MAX_TIMER_DELAY_MS = 5000;
/** Longer than a transition, so that a layout that is still moving is seen to change. */
const STABLE_LAYOUT_MS = 250;

export interface StateVariant {
  stateName: string;
  device: Device;
  colorScheme: ColorScheme;
}

interface RunOptions {
  page: Page;
  signIn: SignIn;
  /** Must match the browser context's locale. */
  locale: Locale;
  devices: Device[];
  inspectVariant: (variant: StateVariant) => Promise<unknown>;
}

/** Runs `scenario` once, and calls `inspectVariant` for each state, device and color scheme. */
export async function runScenario(
  scenario: Scenario,
  { page, signIn, locale, devices, inspectVariant }: RunOptions,
): Promise<void> {
  const i18n = new I18n({ ja, en }, { locale });
  const t: Translate = (key, values) => i18n.t(key, values);
  const devtools = await page.context().newCDPSession(page);
  await emulateDevice(page, devtools, devices[0] as Device);
  await page.addInitScript(ignoreLongTimers, MAX_TIMER_DELAY_MS);

  const inspectState: ScenarioContext['inspectState'] = (stateName, marker, options) =>
    test.step(stateName, async () => {
      await expect(marker).toBeVisible({ timeout: 30_000 });
      for (const device of devices) {
        if (devices.length > 1) await emulateDevice(page, devtools, device);
        await page.evaluate(waitForStableLayout, STABLE_LAYOUT_MS);
        if (options?.isScrolled) await marker.evaluate(scrollToCenter);
        const hasScrolled = options?.isScrolled || (await page.evaluate(scrollToTop));
        if (hasScrolled) await page.evaluate(waitForStableLayout, STABLE_LAYOUT_MS);
        for (const colorScheme of COLOR_SCHEMES) {
          await switchColorScheme(page, colorScheme);
          await inspectVariant({ stateName, device, colorScheme });
        }
      }
      await expect(marker, `The state "${stateName}" ended during inspection.`).toBeVisible();
    });

  await scenario.run({
    page,
    signIn,
    t,
    getButton: (key, values) => page.getByRole('button', { name: matchPrefix(t(key, values)) }),
    getText: (key, values) => page.getByText(t(key, values)).filter({ visible: true }).last(),
    openTab: (name) => page.getByRole('tab', { name: t(`study.tabs.${name}`) }).click(),
    inspectState,
  });
}

/** The insets last for as long as `devtools` stays attached. */
async function emulateDevice(
  page: Page,
  devtools: CDPSession,
  { width, height, insets }: Device,
): Promise<void> {
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // A sheet reads the insets only when the window resizes, so they have to reach the app first.
  await page.evaluate(waitForStableLayout, STABLE_LAYOUT_MS);
  await page.setViewportSize({ width, height });
}

/** Retries, because react-native-web misses a change that coincides with a render. */
async function switchColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  const otherScheme = colorScheme === 'dark' ? 'light' : 'dark';
  await expect(async () => {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(waitForStableLayout, 0);
    if (await page.evaluate(hasBackgroundColor, COLORS[colorScheme].background)) return;
    await page.emulateMedia({ colorScheme: otherScheme });
    throw new Error(`The app did not switch to the ${colorScheme} color scheme.`);
  }).toPass({ timeout: 30_000 });
}

function matchPrefix(text: string): RegExp {
  return new RegExp(`^${text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}`);
}

// The functions below run in the page.

/** Keeps a snackbar on screen while it is inspected. */
function ignoreLongTimers(maxDelayMs: number): void {
  const startTimer = window.setTimeout;
  Object.assign(window, {
    setTimeout: (handler: TimerHandler, delayMs = 0, ...args: unknown[]) =>
      delayMs > maxDelayMs ? 0 : startTimer(handler, delayMs, ...args),
  });
}

/** Resolves once no element has moved for `durationMs` and three frames. */
async function waitForStableLayout(durationMs: number): Promise<void> {
  const serializeLayout = (): string =>
    [...document.querySelectorAll('div:not([role="progressbar"] *)')]
      .map((element) => JSON.stringify(element.getBoundingClientRect()))
      .join();

  let previousLayout;
  do {
    previousLayout = serializeLayout();
    await new Promise((resolve) => setTimeout(resolve, durationMs));
    for (let frame = 0; frame < 3; frame += 1) await new Promise(requestAnimationFrame);
  } while (serializeLayout() !== previousLayout);
}

function hasBackgroundColor(color: string): boolean {
  const { style } = document.createElement('div');
  style.backgroundColor = color;
  return [...document.querySelectorAll('div')].some(
    (div) => div.style.backgroundColor === style.backgroundColor,
  );
}

function scrollToCenter(element: Element): void {
  element.scrollIntoView({ block: 'center' });
}

/** Returns whether anything was scrolled. */
function scrollToTop(): boolean {
  const scrolledElements = [...document.querySelectorAll('div')].filter((div) => div.scrollTop > 0);
  for (const element of scrolledElements) element.scrollTop = 0;
  return scrolledElements.length > 0;
}
