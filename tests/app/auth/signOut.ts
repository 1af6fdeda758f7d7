import { screen } from '@testing-library/react-native';
import { pressControl } from '@/tests/app/support/interactions';

/** Signs out from Settings or the lock screen, and waits for Sign in. */
export async function confirmSignOut() {
  await pressControl('Sign out');
  await screen.findByText('Sign out of Sunup?');
  await pressControl('Sign out');
  await screen.findByText('Sign in to see your pay.');
}
