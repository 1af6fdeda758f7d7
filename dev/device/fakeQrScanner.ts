import { useEffect } from 'react';
import type { QrScanner, ViewfinderProps } from '@/services/device/qrScanner';
import { createFakePermission, type FakePermission } from './fakePermission';

export interface FakeQrScanner extends QrScanner, FakePermission {
  /** Reports `text` to the mounted viewfinder, as one camera frame would. */
  scanCode(text: string): void;
}

export function createFakeQrScanner(settings?: Partial<FakeQrScanner>): FakeQrScanner {
  const listeners = new Set<ViewfinderProps['onScan']>();

  function Viewfinder({ onScan }: ViewfinderProps): null {
    useEffect(() => {
      listeners.add(onScan);
      return () => void listeners.delete(onScan);
    }, [onScan]);
    return null;
  }

  return {
    ...createFakePermission(),
    Viewfinder,
    scanCode: (text) => listeners.forEach((onScan) => onScan(text)),
    ...settings,
  };
}
