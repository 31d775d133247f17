import { configureApi } from '@/api/client';
import { startSession } from '@/store/auth';
import {
  clearOutbox,
  enqueueAttempt,
  enqueueReviewAddition,
  enqueueReviewRemoval,
  getEntries,
} from '@/store/outbox';
import { flushOutbox } from '@/store/outboxFlush';
import { scheduleOutboxFlushes } from '@/store/outboxScheduler';

import { IN_MEMORY_BASE_URL, InMemoryApi } from '../dev/api/InMemoryApi';
import { HttpError } from '../dev/api/state';

const QUESTION = { id: 'chapter-1-question-1', choices: ['a', 'b', 'c'], correctIndex: 1 };

let api;

beforeEach(() => {
  api = new InMemoryApi();
  configureApi({ baseUrl: IN_MEMORY_BASE_URL, adapter: api.adapter });
  startSession(api.session);
  clearOutbox(api.session.user.id);
});

const answerQuestion = (overrides = {}) =>
  enqueueAttempt({ question: QUESTION, chosenIndex: 1, msTaken: 900, mode: 'order', ...overrides });
const flushEntries = () => flushOutbox(api.session, () => undefined);
const countEntries = () => getEntries(api.session.user.id).length;

describe('flushOutbox', () => {
  test('sends at most 200 attempts per request', async () => {
    Array.from({ length: 201 }).forEach(() => answerQuestion());

    await flushEntries();

    const batchSizes = api.getRequests('POST /attempts').map(({ body }) => body.attempts.length);
    expect(batchSizes).toEqual([200, 1]);
  });

  test('sends msTaken as an integer', async () => {
    answerQuestion({ msTaken: 1234.6 });

    await flushEntries();

    expect(api.attempts[0].msTaken).toBe(1235);
  });

  test('sends a removal after the wrong answer that added the item', async () => {
    answerQuestion({ chosenIndex: 0 });
    enqueueReviewRemoval(QUESTION.id);

    await flushEntries();

    expect(api.reviewItems).toEqual([]);
  });

  test('sends an entry once when two flushes overlap', async () => {
    answerQuestion();

    await Promise.all([flushEntries(), flushEntries()]);

    expect(api.getRequests('POST /attempts')).toHaveLength(1);
  });

  test.each([401, 404, 429, 500, 503])('keeps an attempt after status %i', async (status) => {
    api.failRoute('POST /attempts', new HttpError(status, 'error'));
    answerQuestion();

    await expect(flushEntries()).rejects.toMatchObject({ status });

    expect(countEntries()).toBe(1);
  });

  test('continues past a review change for an unknown question', async () => {
    enqueueReviewAddition('unknown-question', 'lucky');
    answerQuestion();

    await flushEntries();

    expect(api.attempts).toHaveLength(1);
  });

  test('keeps a review change after a 404 from a proxy', async () => {
    api.failRoute('PUT /review/{questionId}', new HttpError(404, undefined));
    enqueueReviewAddition(QUESTION.id, 'lucky');

    await expect(flushEntries()).rejects.toMatchObject({ status: 404 });

    expect(countEntries()).toBe(1);
  });
});

describe('scheduleOutboxFlushes', () => {
  let stopFlushing;

  beforeEach(() => {
    jest.useFakeTimers();
    stopFlushing = scheduleOutboxFlushes(api.session, () => undefined);
  });

  afterEach(() => {
    stopFlushing();
    jest.useRealTimers();
  });

  test('doubles the delay after each failure', async () => {
    api.failRoute('POST /attempts');
    answerQuestion();

    await jest.advanceTimersByTimeAsync(2_000 + 4_000 + 7_999);

    expect(api.getRequests('POST /attempts')).toHaveLength(3);
  });

  test('waits for the Retry-After of a 429', async () => {
    api.failRoute('POST /attempts', new HttpError(429, 'rate_limited', { 'retry-after': '30' }));
    answerQuestion();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(api.getRequests('POST /attempts')).toHaveLength(2);
  });

  test('stores an attempt whose first request timed out', async () => {
    const restoreRoute = api.failRoute('POST /attempts', 'hang');
    answerQuestion();
    await jest.advanceTimersByTimeAsync(15_000);

    restoreRoute();
    await jest.advanceTimersByTimeAsync(2_000);

    expect(api.attempts).toHaveLength(1);
  });

  test('does not retry after it is stopped', async () => {
    api.failRoute('POST /attempts');
    answerQuestion();

    stopFlushing();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(api.getRequests('POST /attempts')).toHaveLength(1);
  });
});
