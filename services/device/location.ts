import * as Location from 'expo-location';
import { toPermissionState, type PermissionGateway } from './permissions';

interface Position {
  lat: number;
  lng: number;
}

export interface LocationGateway extends PermissionGateway {
  /** Rejects when location services are off. Indoors it may never settle. */
  getPosition(): Promise<Position>;
}

export const expoLocation: LocationGateway = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(toPermissionState),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermissionState),

  async getPosition() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
