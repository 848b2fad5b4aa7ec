import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

function getSentryOptions(dsn?: string) {
  createCrashReporter(dsn, 'hereabouts@1.0.0');
  return jest.mocked(Sentry.init).mock.lastCall?.[0];
}

function prepareEvent(event: Partial<Sentry.ErrorEvent>) {
  return getSentryOptions('https://key@sentry.test/1')?.beforeSend?.(
    { type: undefined, ...event },
    {},
  );
}

test.each([
  ['GET https://api.test/venues?lat=51.5&lon=-0.1 failed', 'GET https://api.test/venues failed'],
  [
    'GET https://api.test/postcodes/SW7%202DD failed',
    'GET https://api.test/postcodes/[redacted] failed',
  ],
  ['cannot open hereabouts://sign-in/abc_DEF-123', 'cannot open hereabouts://sign-in/[redacted]'],
  ['unknown user member+tag@example.co.uk', 'unknown user [email]'],
  ['bad token eyJhbGc.eyJzdWI.c2ln', 'bad token [token]'],
  ['no marker at 51.49661,-0.17218', 'no marker at [coordinate],[coordinate]'],
])('redacts the exception text %j', (value, expected) => {
  expect(prepareEvent({ exception: { values: [{ value }] } })).toMatchObject({
    exception: { values: [{ value: expected }] },
  });
});

test('sends no user, request, extra data or breadcrumbs', () => {
  const event = prepareEvent({
    user: { email: 'member@example.com' },
    request: { url: 'https://api.test/venues?lat=51.5' },
    extra: { lat: 51.5 },
    breadcrumbs: [{ type: 'http', data: { url: 'https://api.test/venues?lat=51.5' } }],
  });

  expect(event).toEqual({});
});

test('keeps breadcrumbs out of native crash reports', () => {
  expect(getSentryOptions('https://key@sentry.test/1')).toMatchObject({ maxBreadcrumbs: 0 });
});

test('is disabled without a DSN', () => {
  expect(getSentryOptions()).toMatchObject({ enabled: false });
});
