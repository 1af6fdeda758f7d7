import Bugsnag, { type Config, type Event } from '@bugsnag/expo';
import type { CrashReporter } from './crashReporter';

const DEFAULT_NOTIFY_URL = 'https://notify.bugsnag.com';
/** React Native's handler of a fatal error waits for the probe. */
const PROBE_TIMEOUT_MS = 3_000;

/** Matches in every email address, phone number, amount, ID and token. */
const SENSITIVE_WORD_PATTERN = /[\d@]|[\w-]{40}/;

// Bugsnag copies a thrown value, or a cause, that is not an Error into the metadata.
const THROWN_VALUE_KEY = 'non-error parameter';
const CAUSE_SECTION = 'error cause';

function redactText(text: string): string {
  return text.replace(/\S+/g, (word) => (SENSITIVE_WORD_PATTERN.test(word) ? '[REDACTED]' : word));
}

function redactEvent(event: Event): void {
  event.clearMetadata(CAUSE_SECTION);
  for (const error of event.errors) error.errorMessage = redactText(error.errorMessage);
}

/** Returns true if `url` answers with any status. */
async function isReachable(url: string): Promise<boolean> {
  try {
    await fetch(url, { method: 'HEAD', signal: AbortSignal.timeout(PROBE_TIMEOUT_MS) });
    return true;
  } catch {
    return false;
  }
}

/**
 * Starts Bugsnag, or returns a reporter that sends nothing if there are no `settings`. Only the
 * production entry point imports this module: Bugsnag throws without its native code.
 */
export function startBugsnagReporter(
  settings?: Pick<Config, 'apiKey' | 'endpoints'>,
): CrashReporter {
  if (!settings?.apiKey) return { reportError: () => undefined };

  const notifyUrl = settings.endpoints?.notify ?? DEFAULT_NOTIFY_URL;
  const client = Bugsnag.start({
    ...settings,
    autoTrackSessions: false,
    // Breadcrumbs would record console output and request URLs.
    enabledBreadcrumbTypes: [],
    redactedKeys: [THROWN_VALUE_KEY],
    logger: null,
    // Returning false drops a report that Bugsnag would store and send later. The connection store
    // cannot decide this: it tracks the server only while a member's screens are mounted.
    onError: [redactEvent, () => isReachable(notifyUrl)],
  });
  return { reportError: (error) => client.notify(error) };
}
