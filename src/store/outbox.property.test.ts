import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError } from 'axios';
import * as fc from 'fast-check';

import { configureApi } from '@/api/client';

import { endSession, getSession, startSession } from './auth';
import {
  enqueueAttempt,
  enqueueReviewAddition,
  enqueueReviewRemoval,
  useOutboxStore,
} from './outbox';
import { flushOutbox } from './outboxFlush';

const ACCOUNT_IDS = ['first', 'second'];
/** The server answers "rejected" for the first, and 422 for any batch that contains the second. */
const REFUSED_QUESTION_IDS = ['unknown', 'invalid'];

/** Logs each account's writes in the order of their effect, and injects one fault per request. */
class FaultyServer {
  faults = [];
  logs = { first: [], second: [] };
  attemptIds = new Set();
  revokedTokens = new Set();

  adapter = async (config) => {
    const createResponse = (status, data) => ({ status, data, headers: {}, config });
    const createError = (response) => new AxiosError('failed', 'ERR', config, null, response);
    const token = config.headers.Authorization.replace('Bearer ', '');
    const fault = this.faults.shift();
    if (fault === 'revoke') this.revokedTokens.add(token);
    if (fault === 'dropRequest') throw createError();
    if (typeof fault === 'number') throw createError(createResponse(fault, { code: 'error' }));
    if (this.revokedTokens.has(token))
      throw createError(createResponse(401, { code: 'unauthorized' }));
    if (config.data?.includes('"invalid"'))
      throw createError(createResponse(422, { code: 'invalid' }));

    const data = this.commitWrites(this.logs[token.split(':')[0]], config);
    if (fault === 'dropResponse') throw createError();
    return createResponse(200, data);
  };

  commitWrites(log, { url, data }) {
    const body = JSON.parse(data ?? '{}');
    if (!body.attempts) {
      // Repeating a review change directly after itself has no second effect.
      const write = `review ${url.split('/').at(-1)} ${body.reason ?? 'removed'}`;
      if (log.at(-1) !== write) log.push(write);
      return '';
    }
    return body.attempts.map(({ id, questionId, msTaken }) => {
      if (questionId === 'unknown') return { id, status: 'rejected' };
      if (this.attemptIds.has(id)) return { id, status: 'duplicate' };
      this.attemptIds.add(id);
      log.push(`attempt ${msTaken}`);
      return { id, status: 'stored' };
    });
  }
}

/** Performs the learner's steps and records the log that the server must end up with. */
class Device {
  expectedLogs = { first: [], second: [] };
  sequenceNumber = 0;
  runningFlush = Promise.resolve();

  constructor(server) {
    this.server = server;
  }

  signIn({ accountId }) {
    endSession();
    startSession({ token: `${accountId}:${++this.sequenceNumber}`, user: { id: accountId } });
  }

  answerQuestion({ questionId }) {
    const msTaken = ++this.sequenceNumber;
    const question = { id: questionId, choices: ['a', 'b', 'c'], correctIndex: 0 };
    enqueueAttempt({ question, chosenIndex: 1, msTaken, mode: 'order' });
    if (!REFUSED_QUESTION_IDS.includes(questionId)) this.expectWrite(`attempt ${msTaken}`);
  }

  changeReview({ questionId, reason }) {
    if (reason) enqueueReviewAddition(questionId, reason);
    else enqueueReviewRemoval(questionId);
    this.expectWrite(`review ${questionId} ${reason ?? 'removed'}`);
  }

  /** The flush stays in flight during the following steps, after `tickCount` microtasks. */
  async startFlush({ faults, tickCount }) {
    const session = getSession();
    if (!session) return;
    this.server.faults.push(...faults);
    this.runningFlush = Promise.allSettled([flushOutbox(session, () => undefined)]);
    for (let tick = 0; tick < tickCount; tick++) await Promise.resolve();
  }

  /** Keeps only what was on disk at the kill. A request in flight still reaches the server. */
  async restartApp() {
    const session = getSession();
    const storedOutbox = await AsyncStorage.getItem('outbox');
    endSession();
    await this.runningFlush;
    useOutboxStore.setState({ entriesByAccount: {} });
    await AsyncStorage.setItem('outbox', storedOutbox);
    await useOutboxStore.persist.rehydrate();
    if (session) startSession(session);
  }

  expectWrite(write) {
    const log = this.expectedLogs[getSession()?.user.id];
    if (log && log.at(-1) !== write) log.push(write);
  }
}

const createStep = (method, weight, fields = {}) => ({
  weight,
  arbitrary: fc.record({ method: fc.constant(method), ...fields }),
});

const stepArbitrary = fc.oneof(
  createStep('answerQuestion', 5, {
    questionId: fc.constantFrom('a', 'b', 'c', ...REFUSED_QUESTION_IDS),
  }),
  createStep('changeReview', 3, {
    questionId: fc.constantFrom('a', 'b'),
    reason: fc.constantFrom('wrong', 'lucky', null),
  }),
  createStep('startFlush', 4, {
    faults: fc.array(fc.constantFrom(null, 'dropRequest', 'dropResponse', 'revoke', 429, 503), {
      maxLength: 3,
    }),
    tickCount: fc.nat(60),
  }),
  createStep('signIn', 2, { accountId: fc.constantFrom(...ACCOUNT_IDS) }),
  createStep('restartApp', 1),
);

test('every write is stored once, in order and under its own account, whatever fails', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
    async (steps) => {
      const server = new FaultyServer();
      const device = new Device(server);
      configureApi({ baseUrl: 'https://api.test', adapter: server.adapter });
      useOutboxStore.setState({ entriesByAccount: {} });

      device.signIn({ accountId: 'first' });
      for (const step of steps) await device[step.method](step);
      await device.runningFlush;
      server.faults = [];
      for (const accountId of ACCOUNT_IDS) {
        device.signIn({ accountId });
        await flushOutbox(getSession(), () => undefined);
      }

      expect(server.logs).toEqual(device.expectedLogs);
      expect(useOutboxStore.getState().entriesByAccount).toEqual({});
    },
  );

  await fc.assert(property, { seed: 20270110, numRuns: 300 });
});
