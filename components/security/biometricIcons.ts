import type { LucideIcon } from 'lucide-react-native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { BiometricKind } from '@/services/device/biometrics';

export const biometricIcons: Record<BiometricKind, LucideIcon> = {
  faceId: ScanFace,
  touchId: FingerprintPattern,
  generic: FingerprintPattern,
};
