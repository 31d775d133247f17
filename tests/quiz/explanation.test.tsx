import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { IN_MEMORY_BASE_URL } from '../../dev/api/InMemoryApi';
import { pressButton } from '../support/actions';
import { CORRECT_CHOICE, pressAfterLock, renderRun, WRONG_CHOICE } from '../support/quiz';
import { setAppState } from '../support/renderApp';

const getAudioUrl = (number) => `${IN_MEMORY_BASE_URL}/audio/chapter-1-question-${number}.mp3`;

async function renderExplanation(options) {
  const app = await renderRun(options);
  await pressAfterLock(WRONG_CHOICE);
  return app;
}

describe('content', () => {
  test('shows the correct sentence, the grammar point and the explanation', async () => {
    await renderExplanation();

    expect(screen.getByLabelText('She has lived in room 1-1.')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: '現在完了（継続）' })).toBeOnTheScreen();
    expect(screen.getByText('since があるので現在完了を使う。')).toBeOnTheScreen();
  });

  test('has no source line for a chapter question', async () => {
    await renderExplanation();

    expect(screen.queryByText(/^Source/)).toBeNull();
  });

  test('shows the note of every choice', async () => {
    await renderExplanation({ questionOverrides: { choiceNotes: ['注1', '注2', '注3'] } });

    expect(screen.getAllByText(/^注\d$/)).toHaveLength(3);
  });

  test('marks the chosen and the correct choice when the notes are empty', async () => {
    await renderExplanation({ questionOverrides: { choiceNotes: ['', '', ''] } });

    expect(screen.getByText('Your answer')).toBeOnTheScreen();
    expect(screen.getByText('Correct answer')).toBeOnTheScreen();
  });

  test.each([
    [CORRECT_CHOICE, 'Correct', 'success'],
    [WRONG_CHOICE, 'Incorrect', 'error'],
  ])('choosing "%s" announces "%s" with the %s haptic', async (choice, verdict, haptic) => {
    await renderRun();

    await pressAfterLock(choice);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(verdict);
    expect(Haptics.notificationAsync.mock.calls).toEqual([[haptic]]);
  });
});

describe('audio', () => {
  test('plays automatically, once', async () => {
    const { services } = await renderExplanation();

    expect(services.audio.play.mock.calls).toEqual([
      [getAudioUrl(1), 'autoplay', expect.any(Function)],
    ]);
  });

  test('with autoplay off, plays only on request', async () => {
    const { services } = await renderExplanation({ settings: { autoplayAudio: false } });

    await pressButton('Play audio');

    expect(services.audio.play.mock.calls).toEqual([
      [getAudioUrl(1), 'replay', expect.any(Function)],
    ]);
  });

  test('is preloaded for the first question before its answer', async () => {
    const { services } = await renderRun();

    expect(services.audio.preload).toHaveBeenLastCalledWith(getAudioUrl(1));
  });

  test('is preloaded for the next question during the explanation', async () => {
    const { services } = await renderExplanation();

    expect(services.audio.preload).toHaveBeenLastCalledWith(getAudioUrl(2));
  });

  test.each([
    ['Next', () => pressAfterLock('Next')],
    ['quitting', () => pressButton('Close').then(() => pressButton('Quit'))],
    ['backgrounding', () => setAppState('background')],
  ])('stops on %s', async (_event, leaveExplanation) => {
    const { services } = await renderExplanation();
    services.audio.stop.mockClear();

    await leaveExplanation();

    expect(services.audio.stop).toHaveBeenCalled();
  });

  test.each([
    ['fails to load', { arrange: ({ services }) => (services.audio.nextStatus = 'unavailable') }],
    ['does not exist', { questionOverrides: { audioUrl: null } }],
  ])('that %s shows "Audio unavailable" beside the explanation', async (_cause, options) => {
    await renderExplanation(options);

    expect(screen.getByText('Audio unavailable')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: '現在完了（継続）' })).toBeOnTheScreen();
  });
});

describe('"Report a problem"', () => {
  async function fillReport() {
    await pressButton('Report a problem');
    fireEvent.press(screen.getByRole('radio', { name: 'Translation' }));
    fireEvent.changeText(screen.getByLabelText('Details (optional)'), '訳が不自然です');
  }

  test('sends the category and the comment', async () => {
    const { api } = await renderExplanation();
    await fillReport();

    await pressButton('Send report');

    expect(await screen.findByText('Thank you for your report.')).toBeOnTheScreen();
    expect(api.reports).toEqual([
      { questionId: 'chapter-1-question-1', category: 'translation', comment: '訳が不自然です' },
    ]);
  });

  test('needs a category', async () => {
    await renderExplanation();

    await pressButton('Report a problem');

    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  test('keeps the comment after a failure', async () => {
    const { api } = await renderExplanation();
    api.failRoute('POST /questions/{id}/reports', 'offline');
    await fillReport();

    await pressButton('Send report');

    expect(await screen.findByText('Couldn’t send your report')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('訳が不自然です')).toBeOnTheScreen();
  });

  test('keeps the comment when the sheet is closed and reopened', async () => {
    await renderExplanation();
    await fillReport();

    await pressButton('Close');
    await pressButton('Report a problem');

    expect(screen.getByDisplayValue('訳が不自然です')).toBeOnTheScreen();
  });
});
