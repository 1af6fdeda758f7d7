import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { useLockStore } from '@/stores/lockStore';

export type ToastType = 'success' | 'error' | 'info';

interface ToastOptions {
  description?: string;
  onPress?: () => void;
}

type ToastApi = Record<ToastType, (message: string, options?: ToastOptions) => void>;

const visibilityMsByType: Record<ToastType, number> = { success: 4_000, info: 5_000, error: 7_000 };

function showToast(type: ToastType, message: string, options: ToastOptions = {}): void {
  if (useLockStore.getState().isLocked) return;
  const { description, onPress } = options;
  Toast.show({
    type,
    text1: message,
    text2: description,
    visibilityTime: visibilityMsByType[type],
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
  AccessibilityInfo.announceForAccessibility(description ? `${message}. ${description}` : message);
}

const toastApi: ToastApi = {
  success: (message, options) => showToast('success', message, options),
  error: (message, options) => showToast('error', message, options),
  info: (message, options) => showToast('info', message, options),
};

/** Returns stable functions that show a result notice and announce it to screen readers. */
export function useToast(): ToastApi {
  return toastApi;
}
