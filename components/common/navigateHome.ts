import { router } from 'expo-router';

/** Closes every screen above the tabs and selects Home. */
export function navigateHome(): void {
  router.dismissTo('/');
}
