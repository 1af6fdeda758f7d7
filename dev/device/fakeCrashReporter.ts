import type { CrashReporter } from '@/services/device/crashReporter';

export function createFakeCrashReporter(settings?: Partial<CrashReporter>): CrashReporter {
  return { reportError: (error) => console.error('Crash report:', error), ...settings };
}
