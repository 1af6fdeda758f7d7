interface ReadyResult<Data> {
  status: 'ready';
  data: Data;
  /** When the server last confirmed the data. */
  updatedAt: Date;
}

interface MissingResult {
  /** `offline` means that there is no saved copy either. */
  status: 'loading' | 'offline' | 'error';
  data?: undefined;
  updatedAt?: undefined;
}

/** Server data as a screen sees it. `QueryView` renders each status. */
export type QueryResult<Data> = (ReadyResult<Data> | MissingResult) & { retry: () => void };

export function mapResult<Data, Mapped>(
  result: QueryResult<Data>,
  mapData: (data: Data) => Mapped,
): QueryResult<Mapped> {
  return result.status === 'ready' ? { ...result, data: mapData(result.data) } : result;
}

/** Combines named results into one that is ready when all of them are. */
export function combineResults<Data extends object>(results: {
  [Name in keyof Data]: QueryResult<Data[Name]>;
}): QueryResult<Data> {
  const entries = Object.entries<QueryResult<unknown>>(results);
  const retry = (): void => entries.forEach(([, result]) => result.retry());

  for (const status of ['error', 'offline', 'loading'] as const) {
    if (entries.some(([, result]) => result.status === status)) return { status, retry };
  }
  return {
    status: 'ready',
    data: Object.fromEntries(entries.map(([name, result]) => [name, result.data])) as Data,
    // Saved results can date from different days, so `updatedAt` is the earliest of them.
    updatedAt: new Date(Math.min(...entries.map(([, result]) => Number(result.updatedAt)))),
    retry,
  };
}
