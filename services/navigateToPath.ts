import { router, type Href } from 'expo-router';

const TAB_PATHNAMES = ['/', '/earnings', '/transactions', '/rewards', '/settings'];

/** Opens `path` from a screen above the tabs. Pushing a tab would stack a second tab bar. */
export function navigateToPath(path: string): void {
  const [pathname = path] = path.split('?');
  if (TAB_PATHNAMES.includes(pathname)) router.dismissTo(path as Href);
  else router.navigate(path as Href);
}
