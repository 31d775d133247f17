import { getCacheDurationMs, grantsAccess } from './entitlement';

const HOUR_MS = 3_600_000;
const FETCHED_AT = Date.parse('2027-01-21T00:00:00Z');

test.each([
  ['none', false],
  ['trial', true],
  ['active', true],
  ['grace', true],
  ['expired', false],
])('state %s grants access: %s', (state, expected) => {
  expect(grantsAccess({ state })).toBe(expected);
});

test.each([
  ['24 hours without a subscription', 'none', null, 24 * HOUR_MS],
  ['24 hours after the subscription expired', 'expired', '2027-01-01T00:00:00Z', 24 * HOUR_MS],
  ['24 hours when access ends later', 'active', '2027-02-21T00:00:00Z', 24 * HOUR_MS],
  ['the time until access ends', 'trial', '2027-01-21T05:00:00Z', 5 * HOUR_MS],
  ['a minute when the phone clock is past expiresAt', 'trial', '2027-01-20T00:00:00Z', 60_000],
])('the entitlement is cached for %s', (_name, state, expiresAt, expectedMs) => {
  expect(getCacheDurationMs({ state, expiresAt }, FETCHED_AT)).toBe(expectedMs);
});
