import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../support/actions';
import { CORRECT_CHOICE, pressAfterLock, renderRun, WRONG_CHOICE } from '../support/quiz';
import { setOnline } from '../support/renderApp';

const QUESTION_ID = 'chapter-1-question-1';

const getToggle = () => screen.getByRole('switch', { name: 'Add to review' });
const pressToggle = () => pressControl('switch', 'Add to review');
const getStoredReasons = (api) => api.reviewItems.map(({ reason }) => reason);

async function renderAnswer(choice, { storedReason, origin } = {}) {
  const app = await renderRun({
    origin,
    arrange: ({ api }) => storedReason && api.addReviewItem(QUESTION_ID, { reason: storedReason }),
  });
  await pressAfterLock(choice);
  return app;
}

describe('after a wrong answer', () => {
  test('the toggle is on, even before the attempt reaches the server', async () => {
    const app = await renderRun();
    await setOnline(app, false);

    await pressAfterLock(WRONG_CHOICE);

    expect(getToggle()).toBeChecked();
  });

  test('switching the toggle off removes the item', async () => {
    const { api } = await renderAnswer(WRONG_CHOICE);

    await pressToggle();

    expect(getToggle()).not.toBeChecked();
    expect(api.reviewItems).toEqual([]);
  });

  test('"Correct by luck" is not offered', async () => {
    await renderAnswer(WRONG_CHOICE);

    await pressToggle();

    expect(screen.queryByRole('button', { name: 'Correct by luck – add' })).toBeNull();
  });
});

describe('after a correct answer', () => {
  test('the toggle is off', async () => {
    await renderAnswer(CORRECT_CHOICE);

    expect(getToggle()).not.toBeChecked();
  });

  test('the toggle is on for a question that is already stored', async () => {
    await renderAnswer(CORRECT_CHOICE, { storedReason: 'wrong' });

    expect(getToggle()).toBeChecked();
  });

  test.each([
    ['"Correct by luck – add"', () => pressButton('Correct by luck – add')],
    ['the toggle', pressToggle],
  ])('%s stores the question as lucky', async (_control, addItem) => {
    const { api } = await renderAnswer(CORRECT_CHOICE);

    await addItem();

    expect(getToggle()).toBeChecked();
    expect(getStoredReasons(api)).toEqual(['lucky']);
  });
});

test.each([
  [WRONG_CHOICE, undefined, 'wrong'],
  [WRONG_CHOICE, 'lucky', 'wrong'],
  [CORRECT_CHOICE, 'wrong', 'wrong'],
  [CORRECT_CHOICE, 'lucky', 'lucky'],
])(
  'after "%s" on an item stored as %s, toggling off and on restores %s',
  async (choice, storedReason, expectedReason) => {
    const { api } = await renderAnswer(choice, { storedReason });

    await pressToggle();
    await pressToggle();

    expect(getStoredReasons(api)).toEqual([expectedReason]);
  },
);

describe('in a review run', () => {
  const options = { origin: { type: 'review' }, storedReason: 'wrong' };

  test('a correct answer offers "Remove from review"', async () => {
    const { api } = await renderAnswer(CORRECT_CHOICE, options);

    await pressButton('Remove from review');

    expect(api.reviewItems).toEqual([]);
  });

  test('a removal can be undone', async () => {
    const { api } = await renderAnswer(CORRECT_CHOICE, options);
    await pressButton('Remove from review');

    await pressButton('Undo');

    expect(getStoredReasons(api)).toEqual(['wrong']);
  });

  test('a wrong answer does not offer it', async () => {
    await renderAnswer(WRONG_CHOICE, options);

    expect(screen.queryByRole('button', { name: 'Remove from review' })).toBeNull();
  });
});
