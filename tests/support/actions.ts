import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { Attempt } from '@/api/generated';
import { enqueueAttempt } from '@/store/outbox';

import type { TestApp } from './renderApp';

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(
  role: 'button' | 'link' | 'radio' | 'switch' | 'tab',
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function pullToRefresh(): Promise<void> {
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

export async function tapNotification({ services }: TestApp, questionId: string): Promise<void> {
  await act(async () => services.push.tapNotification(questionId));
}

/** Puts an answer in the outbox without a run. By default it is correct. */
export async function enqueueAnswer(
  { api }: TestApp,
  { questionId = 'chapter-1-question-1', chosenIndex = 1, mode = 'order' }: Partial<Attempt> = {},
): Promise<void> {
  const question = api.getQuestion(questionId);
  await act(async () => enqueueAttempt({ question, chosenIndex, msTaken: 900, mode }));
}
