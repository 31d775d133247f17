import { screen } from '@testing-library/react-native';

import { advanceTime, pressControl } from './actions';
import { renderApp, type RenderAppOptions, type TestApp } from './renderApp';

type Element = ReturnType<typeof screen.getByRole>;

export const PAYWALL_HEADING = { name: /^Every chapter/ };
export const START_TRIAL = 'Start 3-day free trial';

export function findButton(name: string | RegExp): Promise<Element> {
  return screen.findByRole('button', { name });
}

export function findWelcome(): Promise<Element> {
  return findButton('Continue with e-mail');
}

export function findHome(): Promise<Element> {
  return screen.findByRole('heading', { name: 'Study by topic' });
}

export async function renderHome(options?: RenderAppOptions): Promise<TestApp> {
  const app = await renderApp(options);
  await findButton(/^Chapter 1: /);
  return app;
}

export async function renderSettings(options?: RenderAppOptions): Promise<TestApp> {
  const app = await renderHome(options);
  await pressControl('tab', 'Settings');
  await advanceTime(0);
  return app;
}
