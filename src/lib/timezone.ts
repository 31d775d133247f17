import { getCalendars } from 'expo-localization';

const IANA_NAME_PATTERN = /^(UTC|[A-Za-z]+(\/[\w+-]+)+)$/;

/** Undefined when the device reports a bare offset such as "GMT+09:00", which the API refuses. */
export function getDeviceTimezone(): string | undefined {
  const { timeZone } = getCalendars()[0];
  return timeZone && IANA_NAME_PATTERN.test(timeZone) ? timeZone : undefined;
}
