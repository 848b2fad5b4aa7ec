import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../types';

const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  // Query strings carry coordinates and search text.
  [/(\w:\/\/[^\s?#]*)[?#]\S*/g, '$1'],
  [/\/(postcodes|sign-in)\/[^\s/]+/g, '/$1/[redacted]'],
  [/[^\s@/<>"]+@[^\s@/<>"]+\.[a-z]{2,}/gi, '[email]'],
  [/eyJ[\w-]+\.[\w-]+\.[\w-]+/g, '[token]'],
  [/-?\b\d{1,3}\.\d{3,}/g, '[coordinate]'],
];

function redactText(text: string): string {
  return REDACTIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...event,
    user: undefined,
    request: undefined,
    extra: undefined,
    message: event.message && redactText(event.message),
    breadcrumbs: undefined,
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({
        ...exception,
        value: exception.value && redactText(exception.value),
      })),
    },
  };
}

/** Starts Sentry. Without a `dsn` nothing is sent. */
export function createCrashReporter(dsn: string | undefined, release: string): CrashReporter {
  Sentry.init({
    dsn,
    enabled: Boolean(dsn),
    release,
    sendDefaultPii: false,
    // Breadcrumbs quote request URLs and labels on screen. They cannot be redacted in JavaScript,
    // because a native crash report bypasses `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: redactEvent,
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
