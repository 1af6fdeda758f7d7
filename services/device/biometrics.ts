import {
  authenticateAsync,
  AuthenticationType,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

export type BiometricKind = 'faceId' | 'touchId' | 'generic';

export interface Biometrics {
  /** Returns null if the phone has no enrolled face or fingerprint. */
  getEnrolledKind(): Promise<BiometricKind | null>;
  /** Falls back to the phone's passcode, and needs no network. */
  authenticateOwner(promptMessage: string): Promise<boolean>;
}

export const expoBiometrics: Biometrics = {
  async getEnrolledKind() {
    if (!(await isEnrolledAsync())) return null;
    // Android lists the supported sensors, not the enrolled one.
    if (Platform.OS !== 'ios') return 'generic';
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
  },

  async authenticateOwner(promptMessage) {
    // On Android the call rejects when the app has no current activity.
    const result = await authenticateAsync({ promptMessage }).catch(() => null);
    return result?.success ?? false;
  },
};
