import * as Sentry from '@sentry/react-native';

const REDACTED = '[redacted]';
/** An e-mail address, a JWT, or a UUID (account and installation ids). */
const IDENTIFIER_PATTERN =
  /[^\s"\\<>@]+@[^\s"\\<>@]+\.\w+|eyJ[\w-]+\.[\w-]+\.[\w-]*|\b[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}\b/gi;

const redactText = (text: string | undefined): string | undefined =>
  text?.replace(IDENTIFIER_PATTERN, REDACTED);

/** Keeps the stack trace and the device model; drops whatever can identify a person. */
export function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { device, os } = event.contexts ?? {};
  return {
    ...event,
    user: undefined,
    request: undefined,
    extra: undefined,
    breadcrumbs: undefined,
    contexts: { os, device: { model: device?.model } },
    message: redactText(event.message),
    exception: {
      values: event.exception?.values?.map((exception) => ({
        ...exception,
        value: redactText(exception.value),
      })),
    },
  };
}

/** Returns the function that reports a handled error. Without `dsn`, Sentry stays off. */
export function startCrashReporting(dsn: string | undefined): (error: unknown) => void {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Native crashes and sessions bypass `beforeSend` and carry an installation id.
      enableNative: false,
      enableAutoSessionTracking: false,
      maxBreadcrumbs: 0,
      beforeSend: scrubEvent,
    });
  }
  return (error) => {
    Sentry.captureException(error);
  };
}
