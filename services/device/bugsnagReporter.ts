import Bugsnag, { type Config, type Event } from '@bugsnag/expo';
import NetInfo from '@react-native-community/netinfo';
import type { CrashReporter } from './crashReporter';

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

/** Returning false drops a report that Bugsnag would otherwise store and send later. */
async function hasNetwork(): Promise<boolean> {
  const { isConnected } = await NetInfo.fetch();
  return isConnected === true;
}

/**
 * Starts Bugsnag, or returns a reporter that sends nothing if there are no `settings`. Only the
 * production entry point imports this module: Bugsnag throws without its native code.
 */
export function startBugsnagReporter(
  settings?: Pick<Config, 'apiKey' | 'endpoints'>,
): CrashReporter {
  if (!settings?.apiKey) return { reportError: () => undefined };

  const client = Bugsnag.start({
    ...settings,
    autoTrackSessions: false,
    // Breadcrumbs would record console output and request URLs.
    enabledBreadcrumbTypes: [],
    redactedKeys: [THROWN_VALUE_KEY],
    logger: null,
    onError: [redactEvent, hasNetwork],
  });
  return { reportError: (error) => client.notify(error) };
}
