import type { Position } from '@/domain/atms/position';
import type { LocationGateway } from '@/services/device/location';
import { createFakePermission, type FakePermission } from './fakePermission';

const DOWNTOWN_MONTREAL = { lat: 45.5019, lng: -73.5674 };

export interface FakeLocation extends LocationGateway, FakePermission {
  /** Null stands for location services that are turned off. */
  position: Position | null;
}

export function createFakeLocation(settings?: Partial<FakeLocation>): FakeLocation {
  return {
    ...createFakePermission(),
    position: DOWNTOWN_MONTREAL,
    async getPosition() {
      if (this.permission !== 'granted')
        throw new Error(`Location permission is ${this.permission}`);
      if (!this.position) throw new Error('Location services are disabled');
      return this.position;
    },
    ...settings,
  };
}
