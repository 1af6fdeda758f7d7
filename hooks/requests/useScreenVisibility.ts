import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { AppState } from 'react-native';
import { useLockStore } from '@/stores/lockStore';

/** Returns a function that tells whether the calling screen is focused, unlocked and in the foreground. */
export function useScreenVisibility(): () => boolean {
  const isFocused = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isFocused.current = true;
      return () => {
        isFocused.current = false;
      };
    }, []),
  );

  return () =>
    isFocused.current &&
    !useLockStore.getState().isLocked &&
    AppState.currentState !== 'background';
}
