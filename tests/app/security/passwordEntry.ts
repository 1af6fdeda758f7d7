import { act } from '@testing-library/react-native';
import { updateSession } from '@/stores/sessionStore';

/** Dates the last password entry six minutes back. Call it once the first screen has appeared. */
export function expirePasswordEntry() {
  act(() => updateSession({ passwordEnteredAtMs: Date.now() - 6 * 60_000 }));
}
