import { configureApi } from '@/api/client';
import { getChapter, listChapters } from '@/api/generated';
import { fetchDailyQuestion } from '@/api/queries';
import { getSession, startSession } from '@/store/auth';

import { IN_MEMORY_BASE_URL, InMemoryApi } from '../dev/api/InMemoryApi';
import { HttpError } from '../dev/api/state';

let api;

beforeEach(() => {
  api = new InMemoryApi();
  configureApi({ baseUrl: IN_MEMORY_BASE_URL, adapter: api.adapter });
  startSession(api.session);
});

afterEach(() => jest.useRealTimers());

test('a request without a response is an offline error', async () => {
  api.isReachable = false;

  await expect(listChapters()).rejects.toMatchObject({ kind: 'offline', status: null });
});

test('a request times out after 15 seconds and not before', async () => {
  jest.useFakeTimers();
  api.failRoute('GET /chapters', 'hang');
  const onError = jest.fn();
  listChapters().catch(onError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
});

test('an error has the code and Retry-After of the response', async () => {
  api.failRoute('GET /chapters', new HttpError(429, 'rate_limited', { 'retry-after': '42' }));

  await expect(listChapters()).rejects.toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: 42,
  });
});

test('a 401 ends the session', async () => {
  api.session = { ...api.session, token: 'another-token' };

  await expect(listChapters()).rejects.toMatchObject({ kind: 'unauthorized' });

  expect(getSession()).toBeNull();
});

test('a 401 for an earlier token keeps the current session', async () => {
  await expect(listChapters({ auth: 'earlier-token' })).rejects.toMatchObject({ status: 401 });

  expect(getSession()).toBe(api.session);
});

test('a 403 keeps the session', async () => {
  await expect(getChapter({ path: { id: 'chapter-2' } })).rejects.toMatchObject({
    kind: 'forbidden',
  });

  expect(getSession()).toBe(api.session);
});

test('the daily question is null when none was ever scheduled', async () => {
  api.dailyQuestions = [];

  await expect(fetchDailyQuestion()).resolves.toBeNull();
});
