import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useLockStore } from '@/stores/lockStore';
import { useToast } from './useToast';

test('a toast is not announced while the app is locked', () => {
  const toast = renderHook(useToast).result.current;
  useLockStore.setState({ isLocked: true });

  toast.info('You got a $35.00 tip');

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
