import { Camera, CameraView } from 'expo-camera';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { toPermissionState, type PermissionGateway } from './permissions';

export interface ViewfinderProps {
  isTorchOn: boolean;
  /** Called for every frame in which a code is visible, many times per second. */
  onScan: (text: string) => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}

export interface QrScanner extends PermissionGateway {
  /** Fills its parent. Render it only after permission is granted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

function CameraViewfinder({ isTorchOn, onScan, onError }: ViewfinderProps): ReactElement {
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      enableTorch={isTorchOn}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onError()}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const expoQrScanner: QrScanner = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(toPermissionState),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toPermissionState),
  Viewfinder: CameraViewfinder,
};
