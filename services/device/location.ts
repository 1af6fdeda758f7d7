import * as Location from 'expo-location';
import type { Position } from '@/domain/atms/position';
import { toPermissionState, type PermissionGateway } from './permissions';

const POSITION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 60_000;
const REQUIRED_ACCURACY_METRES = 200;

export interface LocationGateway extends PermissionGateway {
  /** Rejects when location services are off. Indoors it may never settle. */
  getPosition(): Promise<Position>;
}

export const expoLocation: LocationGateway = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(toPermissionState),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermissionState),

  async getPosition() {
    const recentLocation = await Location.getLastKnownPositionAsync({
      maxAge: MAX_POSITION_AGE_MS,
      requiredAccuracy: REQUIRED_ACCURACY_METRES,
    });
    const { coords } =
      recentLocation ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};

/** Rejects if no position arrives in time. expo-location has no timeout option. */
export function getPositionWithTimeout(location: LocationGateway): Promise<Position> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`No position arrived within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    void location
      .getPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timeout));
  });
}
