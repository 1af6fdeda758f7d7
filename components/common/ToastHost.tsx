import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { spacing } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';
import type { StatusTone } from '@/constants/theme';
import type { ToastType } from '@/hooks/common/useToast';

import { ToastCard } from './ToastCard';

type ToastRenderer = ToastConfig[string];

// The library keeps a hidden toast mounted, where a screen reader would still reach it.
function createToastRenderer(tone: StatusTone): ToastRenderer {
  return function renderToast({ isVisible, text1 = '', text2, onPress }) {
    return (
      isVisible && <ToastCard tone={tone} message={text1} description={text2} onPress={onPress} />
    );
  };
}

const toastConfig: Record<ToastType, ToastRenderer> = {
  success: createToastRenderer('positive'),
  error: createToastRenderer('negative'),
  info: createToastRenderer('accent'),
};

/** Draws the notices of `useToast`. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : durationsMs.medium;

  return (
    <Toast
      config={toastConfig}
      topOffset={insets.top + spacing.sm}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}
