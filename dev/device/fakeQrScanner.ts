import { useLayoutEffect } from 'react';
import type { QrScanner, ViewfinderProps } from '@/services/device/qrScanner';
import { createFakePermission, type FakePermission } from './fakePermission';

export interface FakeQrScanner extends QrScanner, FakePermission {
  /** Reports `text` to the mounted viewfinder, as one camera frame would. */
  scanCode(text: string): void;
  /** Tells the mounted viewfinder that the camera could not start. */
  reportError(): void;
  isTorchOn(): boolean;
}

export function createFakeQrScanner(settings?: Partial<FakeQrScanner>): FakeQrScanner {
  const mountedViewfinders = new Set<ViewfinderProps>();

  function Viewfinder(props: ViewfinderProps): null {
    useLayoutEffect(() => {
      mountedViewfinders.add(props);
      return () => void mountedViewfinders.delete(props);
    }, [props]);
    return null;
  }

  return {
    ...createFakePermission(),
    Viewfinder,
    scanCode: (text) => [...mountedViewfinders].forEach(({ onScan }) => onScan(text)),
    reportError: () => [...mountedViewfinders].forEach(({ onError }) => onError()),
    isTorchOn: () => [...mountedViewfinders].some(({ isTorchOn }) => isTorchOn),
    ...settings,
  };
}
