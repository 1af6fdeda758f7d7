import { useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';

/** Keeps Android back and the keyboard from reaching the screens behind the lock screen. */
export function useLockedInput({ isKeyboardAllowed }: { isKeyboardAllowed: boolean }): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isKeyboardAllowed) return undefined;
    Keyboard.dismiss();
    // A link can open a hidden screen whose field has `autoFocus`.
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, [isKeyboardAllowed]);
}
