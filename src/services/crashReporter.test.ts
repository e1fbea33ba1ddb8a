import * as Sentry from '@sentry/react-native';

import { createSentryCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.test/1';

function prepareEvent(event: Partial<Sentry.ErrorEvent>): Sentry.ErrorEvent {
  createSentryCrashReporter(DSN);
  const { beforeSend } = jest.mocked(Sentry.init).mock.lastCall![0];
  return beforeSend!({ type: undefined, ...event }, {}) as Sentry.ErrorEvent;
}

beforeEach(() => jest.clearAllMocks());

test('does not start Sentry without a DSN', () => {
  createSentryCrashReporter(undefined).reportError(new Error('Render failed'));

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('passes an error to Sentry', () => {
  createSentryCrashReporter(DSN).reportError(new Error('Render failed'));

  expect(Sentry.captureException).toHaveBeenCalledWith(new Error('Render failed'));
});

test.each([
  'https://api.test/devices/1?from=2',
  'mila@example.com',
  '+49 151 2345-6789',
  '353413532150362',
  '-16.80012',
  'eyJhbGciOi.eyJzdWIi.c2ln',
])('redacts %s from an error message', (personalData) => {
  const event = prepareEvent({ exception: { values: [{ value: `Status 500 for ${personalData}` }] } });

  expect(event.exception?.values?.[0]?.value).toBe('Status 500 for [redacted]');
});

test('drops the fields that can identify a user', () => {
  const event = prepareEvent({
    user: { id: 'Mila' },
    request: { url: 'Mila' },
    extra: { value: 'Mila' },
    breadcrumbs: [{ message: 'Mila' }],
    contexts: { device: { name: 'Mila' }, response: { body: 'Mila' } },
  });

  expect(JSON.stringify(event)).not.toContain('Mila');
});
