import { router, type Href } from 'expo-router';

/** Opens a path from `getNotificationPath`. Pushing the Earnings tab would stack a second tab bar. */
export function openNotificationPath(path: string): void {
  const isTab = path.startsWith('/earnings');
  if (isTab && router.canDismiss()) router.dismissTo(path as Href);
  else router.navigate(path as Href);
}
