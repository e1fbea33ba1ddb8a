import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from './types';

/** URLs, e-mail addresses, tokens, coordinates, and digit runs such as phone numbers, IMEIs and sign-in codes. */
const PERSONAL_DATA = /\w+:\/\/\S+|\S+@\S+|eyJ[\w.-]+|-?\d+\.\d{3,}|\+?\d[\d ()-]{4,}\d/g;

function redactText(text: string | undefined): string | undefined {
  return text?.replace(PERSONAL_DATA, '[redacted]');
}

function redactEvent({
  user,
  request,
  extra,
  breadcrumbs,
  transaction,
  ...event
}: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { app, device, os, react_native_context } = event.contexts ?? {};
  return {
    ...event,
    message: redactText(event.message),
    contexts: { app, os, react_native_context, device: { ...device, name: undefined, id: undefined } },
    exception: { values: event.exception?.values?.map((entry) => ({ ...entry, value: redactText(entry.value) })) },
  };
}

/** Starts Sentry, which also reports uncaught errors and native crashes. Without `dsn`, nothing is reported. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: () => undefined };
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold request URLs and routes. This option also applies to the native SDKs, unlike `beforeSend`.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableCaptureFailedRequests: false,
    beforeSend: redactEvent,
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
