import { stripVTControlCharacters } from 'node:util';

const FUNCTION_OUTPUT_PREFIX = /^> {2}/;
const ROUTINE_LOG_ENTRY = /"severity":"(DEBUG|INFO)"/;
const EMULATOR_FAILURE =
  /^(Error:|⬢ {2}(?!emulators:)|⚠ {2}(functions: .*Error|.*firestore\.rules))/;

/** Returns the text to show for a line of Firebase CLI output, or null if the line is routine. */
export function filterEmulatorOutput(rawLine: string): string | null {
  const line = stripVTControlCharacters(rawLine);
  if (FUNCTION_OUTPUT_PREFIX.test(line)) {
    return ROUTINE_LOG_ENTRY.test(line) ? null : line.replace(FUNCTION_OUTPUT_PREFIX, '');
  }
  return EMULATOR_FAILURE.test(line) ? line : null;
}
