import { Dimensions } from 'react-native';

/** Replaces the preset's window, which has the size of a tablet and 200% text. Call it before rendering. */
export function setPhoneWindow({ fontScale = 1 } = {}) {
  const size = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window: size, screen: size });
}
