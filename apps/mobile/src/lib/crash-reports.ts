import type { ErrorEvent } from '@sentry/react-native';

const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;

/** Keeps the kind of error and where it arose. Messages can quote the user's words, so quoted parts and thrown values go. */
function withoutContent({ breadcrumbs, extra, request, user, message, ...event }: ErrorEvent): ErrorEvent {
  const values = event.exception?.values?.map((exception) => ({
    ...exception,
    value: exception.value?.replace(/["“'`].*["”'`]/s, '"…"').replace(/(with value:).*/s, '$1 …'),
  }));
  return { ...event, exception: { values } };
}

// Loaded only when there is somewhere to report to. Once started, it catches unhandled errors itself.
const sentry = dsn
  ? import('@sentry/react-native').then(({ init, captureException }) => {
      init({
        dsn,
        sendDefaultPii: false,
        maxBreadcrumbs: 0,
        enableAutoSessionTracking: false,
        beforeSend: withoutContent,
      });
      return captureException;
    })
  : undefined;

export function reportError(error: unknown): void {
  console.error(error);
  sentry?.then((capture) => capture(error)).catch(console.error);
}
