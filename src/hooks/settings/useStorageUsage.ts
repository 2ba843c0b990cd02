import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useLocalQuery } from '../useLocalQuery';
import { useServices } from '../useServices';

export function useStorageUsage(): UseQueryResult<{ databaseBytes: number; podcastBytes: number }> {
  const { database, podcasts } = useServices();
  return useLocalQuery({
    queryKey: ['storageUsage'],
    queryFn: async () => ({
      databaseBytes: await database.getSizeBytes(),
      podcastBytes: await podcasts.getStorageUsedBytes(),
    }),
    topics: ['routes', 'runs', 'maps', 'feeds', 'episodes'],
    enabled: useIsFocused(),
  });
}
