import { router } from 'expo-router';

/** Goes to the previous screen, or to Home when a link opened this one with no history. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
