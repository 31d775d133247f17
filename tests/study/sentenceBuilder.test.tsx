import { fireEvent, screen, within } from '@testing-library/react-native';

import { createQuestion } from '../../dev/api/fixtures';
import { advanceTime, pressButton } from '../support/actions';
import { pressAfterLock } from '../support/quiz';
import { renderHome } from '../support/screens';

const QUESTION = createQuestion({ sentence: 'She ___ on and on there.' });
const CORRECT_ORDER = 'She has lived on and on there.';
const WRONG_ORDER = 'has lived on and on She there.';

const getTiles = (label) => within(screen.getByLabelText(label)).queryAllByRole('button');
const getWords = (label) => getTiles(label).map((tile) => tile.props.accessibilityLabel);

async function renderBuilder(arrange) {
  const app = await renderHome({
    arrange: (testApp) => {
      const [chapter] = testApp.api.chapters;
      chapter.sections = [{ ...chapter.sections[0], questions: [QUESTION] }];
      arrange?.(testApp);
    },
  });
  await pressButton(/^Chapter 1: /);
  await screen.findByRole('button', { name: /Sentence builder/ });
  await pressButton(/Sentence builder/);
  await screen.findByLabelText('Words');
  return app;
}

function pressTile(label, word) {
  fireEvent.press(within(screen.getByLabelText(label)).getAllByRole('button', { name: word })[0]);
}

function placeWords(text) {
  text.split(' ').forEach((word) => pressTile('Words', word));
}

async function submitSentence(text) {
  placeWords(text);
  await pressButton('Check');
}

test('shows the Japanese even when the translation setting is off', async () => {
  await renderBuilder(({ api }) => (api.settings = { ...api.settings, showTranslation: false }));

  expect(screen.getByText(QUESTION.translationJa)).toBeOnTheScreen();
});

test('Check is disabled until every word is placed', async () => {
  await renderBuilder();

  placeWords('She has lived on and on');

  expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
});

test('tapping a placed word returns it to the bank', async () => {
  await renderBuilder();
  placeWords('She has lived');

  pressTile('Your sentence', 'has');

  expect(getWords('Your sentence')).toEqual(['She', 'lived']);
  expect(getWords('Words')).toContain('has');
});

test('Clear returns every word', async () => {
  await renderBuilder();
  placeWords('She has lived');

  await pressButton('Clear');

  expect(getWords('Your sentence')).toEqual([]);
});

test('the model sentence is correct', async () => {
  await renderBuilder();

  await submitSentence(CORRECT_ORDER);

  expect(screen.getByRole('heading', { name: 'Correct' })).toBeOnTheScreen();
});

test('a wrong sentence marks the misplaced word and shows the model', async () => {
  await renderBuilder();

  await submitSentence(WRONG_ORDER);

  expect(screen.getByRole('button', { name: /misplaced/ })).toHaveTextContent('She');
  expect(screen.getByLabelText(CORRECT_ORDER)).toBeOnTheScreen();
});

test('the audio plays only after Check', async () => {
  const { services } = await renderBuilder();
  placeWords(WRONG_ORDER);
  expect(services.audio.play).not.toHaveBeenCalled();

  await pressButton('Check');

  expect(services.audio.play.mock.calls[0][0]).toBe(`https://api.test${QUESTION.audioUrl}`);
});

test('failed audio is reported beside the sentence', async () => {
  await renderBuilder(({ services }) => (services.audio.nextStatus = 'unavailable'));

  await submitSentence(CORRECT_ORDER);

  expect(screen.getByText('Audio unavailable')).toBeOnTheScreen();
});

test('a wrong sentence records no attempt and no review item', async () => {
  const { api } = await renderBuilder();

  await submitSentence(WRONG_ORDER);
  await pressAfterLock('Next');
  await advanceTime(10_000);

  expect(api).toMatchObject({ attempts: [], reviewItems: [] });
});

test('the result offers the wrong sentences again', async () => {
  await renderBuilder();
  await submitSentence(WRONG_ORDER);
  await pressAfterLock('Next');

  await pressAfterLock('Retry wrong ones');

  expect(getTiles('Words')).toHaveLength(7);
});

test('closing mid-run asks first', async () => {
  await renderBuilder();

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Stop here?' })).toBeOnTheScreen();
});
