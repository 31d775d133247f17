import { fireEvent, screen } from '@testing-library/react-native';

import { createQuestion, TODAY } from '../../dev/api/fixtures';
import { advanceTime, pressButton, pressControl } from '../support/actions';
import { CORRECT_CHOICE, pressAfterLock } from '../support/quiz';
import { setAppState } from '../support/renderApp';
import { PAYWALL_HEADING } from '../support/screens';
import { createProgress, expectRunStart, renderStudyApp } from '../support/study';

const UNDO_TIMEOUT_MS = 6000;
const FIRST_ROW = { name: /^She blank in room 1-2\./ };

function addItems({ api }) {
  api.addReviewItem('chapter-1-question-1', { dueInDays: 3 });
  api.addReviewItem(`daily-${TODAY}`, { dueInDays: 2 });
  api.addReviewItem('chapter-2-question-5', { reason: 'lucky', dueInDays: 1 });
  api.addReviewItem('chapter-1-question-2');
}

async function renderReview({ isSubscribed = true, arrange = addItems } = {}) {
  const app = await renderStudyApp({ isSubscribed, arrange });
  await pressControl('tab', /^Review/);
  await advanceTime(100);
  return app;
}

const deleteFirstRow = () => pressButton('Delete: She blank in room 1-2.');
const getDeletedIds = ({ api }) =>
  api.getRequests('DELETE /review/{questionId}').map(({ path }) => path.questionId);

afterEach(() => jest.spyOn(Math, 'random').mockRestore());

describe('the list', () => {
  test('groups items by chapter, with daily questions last and due items first', async () => {
    await renderReview();

    const controls = screen.getAllByRole('button', { name: /^(Solve (chapter|these),|She blank)/ });
    expect(controls.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Solve chapter, Chapter 1: Tense',
      'She blank in room 1-2. Wrong, Due today',
      'She blank in room 1-1. Wrong, In 3 days',
      'Solve chapter, Chapter 2: Voice',
      'She blank in room 2-5. Lucky, Tomorrow',
      'Solve these, Daily questions',
      'She blank here since January 21. Wrong, In 2 days',
    ]);
  });

  test('counts the items that are due today', async () => {
    await renderReview();

    expect(screen.getByLabelText('1 due today, 4 saved')).toBeVisible();
  });

  test('renders only the visible rows of 540', async () => {
    await renderReview({
      arrange: ({ api }) => {
        const questions = Array.from({ length: 540 }, (_, index) =>
          createQuestion({ id: `question-${index}` }),
        );
        api.chapters[0].sections[0].questions = questions;
        questions.forEach(({ id }) => api.addReviewItem(id));
      },
    });

    expect(screen.getByLabelText('540 due today, 540 saved')).toBeVisible();
    expect(screen.getAllByRole('button', { name: /^She blank/ }).length).toBeLessThan(30);
  });

  test('drops an item that was removed during a run', async () => {
    await renderReview();
    await pressButton(FIRST_ROW.name);

    await pressAfterLock(CORRECT_CHOICE);
    await pressAfterLock('Remove from review');
    await pressAfterLock('Next');
    await pressAfterLock('Back to Review');

    expect(await screen.findByLabelText('0 due today, 3 saved')).toBeVisible();
  });
});

describe('solving', () => {
  test.each([
    ['Solve all asks the due item first', 'Solve all', 'in room 1-2', 4],
    ['Solve chapter asks only that chapter', /^Solve chapter, Chapter 1/, 'in room 1-2', 2],
    ['a row asks its question before the due date', /^She blank in room 1-1/, 'in room 1-1', 1],
  ])('%s', async (_name, buttonName, sentenceEnd, total) => {
    await renderReview();

    await pressButton(buttonName);

    await expectRunStart(sentenceEnd, total);
  });

  test('Random shuffles every item', async () => {
    await renderReview();
    // The first swap of Fisher–Yates moves the daily question last, and the next moves index 2 first.
    jest
      .spyOn(Math, 'random')
      .mockReturnValue(0.999)
      .mockReturnValueOnce(0.3)
      .mockReturnValueOnce(0);

    await pressButton('Random');

    await expectRunStart('in room 2-5', 4);
  });
});

describe('deleting', () => {
  test('removes the row and lowers the badge at once', async () => {
    await renderReview();

    await deleteFirstRow();

    expect(screen.queryByRole('button', FIRST_ROW)).toBeNull();
    expect(screen.getByRole('tab', { name: 'Review, 3 saved' })).toBeVisible();
  });

  test('is also an accessibility action of the row', async () => {
    await renderReview();

    fireEvent(screen.getByRole('button', FIRST_ROW), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });

    expect(screen.queryByRole('button', FIRST_ROW)).toBeNull();
  });

  test('Undo restores the row and leaves the stored item untouched', async () => {
    const app = await renderReview();
    await deleteFirstRow();

    await pressButton('Undo');
    await advanceTime(UNDO_TIMEOUT_MS);

    expect(screen.getByRole('button', FIRST_ROW)).toBeVisible();
    expect(getDeletedIds(app)).toEqual([]);
  });

  test('Undo is offered after the last item', async () => {
    await renderReview({ arrange: ({ api }) => api.addReviewItem('chapter-1-question-2') });
    await deleteFirstRow();
    expect(screen.getByText('Nothing to review')).toBeVisible();

    await pressButton('Undo');

    expect(await screen.findByRole('button', FIRST_ROW)).toBeVisible();
  });

  test.each([
    ['Undo expires', () => advanceTime(UNDO_TIMEOUT_MS)],
    ['another row is deleted', () => pressButton('Delete: She blank in room 2-5.')],
    ['the learner leaves the tab', () => pressControl('tab', 'Home')],
    ['the app goes to the background', () => setAppState('background')],
  ])('reaches the server when %s', async (_name, endUndo) => {
    const app = await renderReview();
    await deleteFirstRow();

    await endUndo();
    await advanceTime(100);

    expect(getDeletedIds(app)).toEqual(['chapter-1-question-2']);
  });
});

describe('without a list', () => {
  test('a free learner sees the count, and the list is not requested', async () => {
    const { api } = await renderReview({ isSubscribed: false });

    expect(screen.getByText('4 questions saved')).toBeVisible();
    expect(api.getRequests('GET /review')).toEqual([]);
  });

  test('a free learner can open the Paywall', async () => {
    await renderReview({ isSubscribed: false });

    await pressButton('Unlock Review');

    expect(await screen.findByRole('heading', PAYWALL_HEADING)).toBeVisible();
  });

  test('the empty state continues the current chapter', async () => {
    const resume = { chapterId: 'chapter-3', resumeIndex: 20 };
    await renderReview({ arrange: ({ api }) => (api.progress = createProgress({ resume })) });

    await pressButton('Continue chapter 3');

    await expectRunStart('in room 3-21', 10);
  });

  test('a failed load offers Retry under the title', async () => {
    await renderReview({ arrange: ({ api }) => api.failRoute('GET /review') });

    expect(screen.getByRole('heading', { name: 'Review' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  });
});
