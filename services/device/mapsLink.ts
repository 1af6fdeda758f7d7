import { Platform } from 'react-native';
import type { Position } from '@/domain/atms/position';

/** Returns the URL that opens a destination in the default maps app on Android, or in Apple Maps. */
export function buildMapsLink({ lat, lng, name }: Position & { name: string }): string {
  if (Platform.OS !== 'android') return `https://maps.apple.com/?daddr=${lat},${lng}`;

  // Parentheses delimit the label, and encodeURIComponent does not escape them.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
}
