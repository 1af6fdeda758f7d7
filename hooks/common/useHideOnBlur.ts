import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/**
 * Returns `isOpen`, or false from when the screen loses focus while `isOpen` is true until it regains
 * focus. What opens later stays visible, such as the discard question of a screen lower in the stack.
 */
export function useHideOnBlur(isOpen: boolean): boolean {
  const [wasOpenOnBlur, setWasOpenOnBlur] = useState(false);

  useFocusEffect(
    useCallback(() => {
      setWasOpenOnBlur(false);
      return () => setWasOpenOnBlur(isOpen);
    }, [isOpen]),
  );

  return isOpen && !wasOpenOnBlur;
}
