import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import type { LiveSource } from '@/services/firebase/liveSources';
import { mapResult, type QueryResult } from './queryResult';
import { useLiveQuery } from './useLiveQuery';

const FIRST_PAGE_SIZE = 30;

export interface PagedList<Item> {
  items: Item[];
  /** The state of the items after the last one. */
  nextPage: 'none' | 'available' | 'loading' | 'offline' | 'error';
  /** Loads more items, or retries after an error. It does nothing in any other state. */
  loadNextPage: () => void;
}

interface Extension<Item> {
  listHash: string;
  itemLimit: number;
  /** Stays on screen until the longer list arrives. */
  previousResult: QueryResult<Item[]>;
}

/**
 * A live list that grows on demand. One listener covers all loaded items, so an insertion leaves no
 * gap between pages. The limit doubles, which keeps total reads below twice the item count. Only the
 * first page is saved for offline use.
 */
export function usePagedLiveQuery<Item>(
  getSource: (itemLimit: number) => LiveSource<Item[]>,
): QueryResult<PagedList<Item>> {
  const firstPageSource = getSource(FIRST_PAGE_SIZE);
  const listHash = hashKey(firstPageSource.queryKey);
  const [latestExtension, setExtension] = useState<Extension<Item> | null>(null);
  const extension = latestExtension?.listHash === listHash ? latestExtension : null;
  const itemLimit = extension?.itemLimit ?? FIRST_PAGE_SIZE;
  const result = useLiveQuery(
    extension ? { ...getSource(itemLimit), isSaved: false } : firstPageSource,
  );

  function getNextPageState(): PagedList<Item>['nextPage'] {
    if (result.status !== 'ready') return result.status;
    return result.data.length < itemLimit ? 'none' : 'available';
  }

  const nextPage = getNextPageState();

  function loadNextPage(): void {
    if (nextPage === 'available')
      setExtension({ listHash, itemLimit: itemLimit * 2, previousResult: result });
    if (nextPage === 'error') result.retry();
  }

  const visibleResult = extension && result.status !== 'ready' ? extension.previousResult : result;
  return mapResult(visibleResult, (items) => ({ items, nextPage, loadNextPage }));
}
