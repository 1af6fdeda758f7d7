import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';
import superjson from 'superjson';

import { createCachePersistence, createQueryClient } from './queryCache';

test('restores a cache that version 1.0.0 of the app saved', async () => {
  const queryKey = ['wallets', 'member-1'];
  const state = { data: { balanceCents: 5_000 }, dataUpdatedAt: 1, status: 'success' };
  const queries = [{ queryKey, queryHash: JSON.stringify(queryKey), state }];
  const savedClient = { buster: '1.0.0', timestamp: 1, clientState: { queries, mutations: [] } };
  await AsyncStorage.setItem('sunup.queryCache', superjson.stringify(savedClient));
  const queryClient = createQueryClient();

  await persistQueryClientRestore({ queryClient, ...createCachePersistence() });

  expect(queryClient.getQueryData(queryKey)).toEqual({ balanceCents: 5_000 });
});
