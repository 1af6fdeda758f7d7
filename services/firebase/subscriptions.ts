import type { Query, QueryClient } from '@tanstack/react-query';
import type { Firestore, Unsubscribe } from 'firebase/firestore';
import type { LiveSource } from './liveSources';

interface Subscription {
  referenceCount: number;
  /** null before the listener starts and after it fails. */
  unsubscribe: Unsubscribe | null;
}

const subscriptions = new WeakMap<Query, Subscription>();

function stopListener(subscription: Subscription): void {
  subscription.unsubscribe?.();
  subscription.unsubscribe = null;
}

/**
 * Feeds `source` into the query cache until every caller has released it. Callers with the same query
 * key share one listener, and a new caller restarts a listener that has failed.
 */
export function retainSubscription(
  queryClient: QueryClient,
  firestore: Firestore,
  source: LiveSource<unknown>,
): () => void {
  const query: Query = queryClient
    .getQueryCache()
    .build(queryClient, { queryKey: source.queryKey });
  const subscription = subscriptions.get(query) ?? { referenceCount: 0, unsubscribe: null };
  subscriptions.set(query, subscription);

  subscription.referenceCount += 1;
  if (!subscription.unsubscribe) {
    if (query.state.error) query.setState({ error: null });
    subscription.unsubscribe = source.subscribe(firestore, {
      // `query` rather than its key: after sign-out has cleared the cache, late data must not return.
      onData: (data) => query.setData(data, { manual: true }),
      onError: (error) => {
        stopListener(subscription);
        query.setState({ error });
      },
    });
  }

  return () => {
    subscription.referenceCount -= 1;
    if (subscription.referenceCount === 0) stopListener(subscription);
  };
}
