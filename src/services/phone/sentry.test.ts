import * as Sentry from '@sentry/react-native';

import { scrubEvent, startCrashReporting } from './sentry';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const EMAIL = 'haruka+exam@example.co.jp';
const TOKEN = 'eyJhbGciOiJIUzI1NiJ9.eyJzaWQiOiIxIn0.c2ln-bmF0_dXJl';
const ACCOUNT_ID = '3f2b8c1e-7a4d-4e9b-9c55-0d6e1f2a3b4c';

test('Sentry is off without a DSN', () => {
  startCrashReporting(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('every event passes through the scrubber', () => {
  startCrashReporting('https://key@sentry.test/1');

  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({
      beforeSend: scrubEvent,
      enableNative: false,
      enableAutoSessionTracking: false,
      sendDefaultPii: false,
    }),
  );
});

test.each([EMAIL, TOKEN, ACCOUNT_ID])('no part of an event contains %s', (identifier) => {
  const text = `Request for "${identifier}" failed`;
  const event = {
    user: { id: identifier },
    message: text,
    request: { headers: { Authorization: `Bearer ${identifier}` } },
    extra: { error: { identifier } },
    breadcrumbs: [{ message: text }],
    contexts: { device: { id: identifier }, app: { device_app_hash: identifier } },
    exception: { values: [{ type: 'Error', value: text }] },
  };

  expect(JSON.stringify(scrubEvent(event))).not.toContain(identifier);
});

test('an event keeps its message, stack trace and platform', () => {
  const event = {
    contexts: { os: { name: 'iOS' }, device: { model: 'iPhone15,2' } },
    exception: {
      values: [{ value: 'x is undefined', stacktrace: { frames: [{ function: 'render' }] } }],
    },
  };

  expect(scrubEvent(event)).toEqual(event);
});
