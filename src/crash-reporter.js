import * as Sentry from '@sentry/react-native';

// A word with a digit (a number, PIN, SMS code or amount), or an e-card code made of letters only.
const SENSITIVE_TEXT_PATTERN = /\S*\d\S*|[A-Z]{4,}(?:-[A-Z]{4,})+/g;

function redactText(text) {
  return text?.replace(SENSITIVE_TEXT_PATTERN, '[redacted]');
}

/** Removes the fields of a Sentry event that can hold user data, and redacts its messages. */
function scrubEvent({ breadcrumbs, extra, logentry, request, ...event }) {
  const { name, ...device } = event.contexts?.device ?? {};
  const exceptions = event.exception?.values.map((exception) => ({
    ...exception,
    value: redactText(exception.value),
  }));
  return {
    ...event,
    contexts: { ...event.contexts, device },
    exception: exceptions && { values: exceptions },
    message: redactText(event.message),
    user: event.user?.id ? { id: event.user.id } : undefined,
  };
}

/** Starts Sentry with `options`, `{ dsn, environment, transport? }`. Only an entry calls this. */
export function createCrashReporter(options) {
  Sentry.init({
    ...options,
    sendDefaultPii: false,
    beforeSend: scrubEvent,
    // Breadcrumbs hold console output, URLs and touched keys. The native SDKs apply this limit too.
    maxBreadcrumbs: 0,
    // A native crash bypasses beforeSend, and its message can quote memory or a view's text.
    enableNativeCrashHandling: false,
  });
  return {
    setUserId: (id) => Sentry.setUser(id ? { id } : null),
    reportError: (error, componentStack) =>
      Sentry.captureException(error, { contexts: { react: { componentStack } } }),
  };
}
