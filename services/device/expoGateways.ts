import { expoBiometrics } from './biometrics';
import { systemDatePicker } from './datePicker';
import { expoFileSharing } from './fileSharing';
import { expoLocation } from './location';
import { expoQrScanner } from './qrScanner';

/** The gateways whose native modules are in both a release build and Expo Go. */
export const expoGateways = {
  biometrics: expoBiometrics,
  datePicker: systemDatePicker,
  fileSharing: expoFileSharing,
  location: expoLocation,
  qrScanner: expoQrScanner,
};
