import { router, useFocusEffect, type Href } from 'expo-router';
import { useCallback, useState } from 'react';

/**
 * Returns a function that replaces the calling screen. `router.replace` acts on the top screen, so
 * the replacement waits while a link or an alert has covered this one.
 */
export function useReplaceScreen(): (href: Href) => void {
  const [href, setHref] = useState<Href | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (href) router.replace(href);
    }, [href]),
  );

  return setHref;
}
