import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { AppServices } from '../../services/createAppServices';
import { fetchOfficialData, readOfficialData } from '../../services/officialData/officialDataCache';
import type { OfficialData } from '../../utils/officialData/officialDataSchema';
import { useServices } from '../app/useServices';

function createQueryOptions(services: AppServices) {
  return queryOptions({
    queryKey: ['officialData'],
    queryFn: () => fetchOfficialData(services),
    initialData: services.bundledOfficialData,
    gcTime: Infinity,
  });
}

/** Returns the newest figures on the phone at once. It never starts or awaits a request. */
export function useOfficialData(): OfficialData {
  return useQuery({ ...createQueryOptions(useServices()), enabled: false }).data;
}

/** The returned function asks the server, and rejects with an `ApiError` if that fails. */
export function useRefreshOfficialData(): () => Promise<OfficialData> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.fetchQuery(createQueryOptions(services)),
    [queryClient, services],
  );
}

/** The returned function loads the cache, before the first screen renders. It never rejects. */
export function useRestoreOfficialData(): () => Promise<void> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useCallback(async () => {
    const options = createQueryOptions(services);
    // Builds the query with its `gcTime`, which `setQueryData` alone would take from the defaults.
    await queryClient.ensureQueryData(options);
    queryClient.setQueryData(options.queryKey, await readOfficialData(services));
  }, [queryClient, services]);
}
