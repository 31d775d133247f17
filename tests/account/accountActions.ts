import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../quiz/quizActions';
import { renderApp, type TestApp } from '../support/renderApp';

export { advanceTime, pressAfterLock, pressButton } from '../quiz/quizActions';

type RenderOptions = Parameters<typeof renderApp>[0];

export async function pressControl(
  role: 'link' | 'radio' | 'switch' | 'tab',
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function renderHome(options?: RenderOptions): Promise<TestApp> {
  const app = await renderApp(options);
  await screen.findByRole('button', { name: /^Chapter 1: / });
  return app;
}

export async function renderSettings(options?: RenderOptions): Promise<TestApp> {
  const app = await renderHome(options);
  await pressControl('tab', 'Settings');
  await advanceTime(0);
  return app;
}
