export interface CrashReporter {
  /** Reports an error that the app has caught. An uncaught one is reported without this call. */
  reportError(error: Error): void;
}
