import type { LocationGateway } from '@/services/device/location';
import { createFakePermission, type FakePermission } from './fakePermission';

const DOWNTOWN_MONTREAL = { lat: 45.5019, lng: -73.5674 };

export type FakeLocation = LocationGateway & FakePermission;

export function createFakeLocation(settings?: Partial<FakeLocation>): FakeLocation {
  return { ...createFakePermission(), getPosition: async () => DOWNTOWN_MONTREAL, ...settings };
}
