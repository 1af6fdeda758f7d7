import type { BiometricKind, Biometrics } from '@/services/device/biometrics';

export interface FakeBiometrics extends Biometrics {
  enrolledKind: BiometricKind | null;
  isOwnerRecognized: boolean;
}

export function createFakeBiometrics(settings?: Partial<FakeBiometrics>): FakeBiometrics {
  return {
    enrolledKind: null,
    isOwnerRecognized: true,
    async getEnrolledKind() {
      return this.enrolledKind;
    },
    async authenticateOwner() {
      return this.isOwnerRecognized;
    },
    ...settings,
  };
}
