import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

export const ORDER_QUERY_KEY = 'order';

/** Returns a function that refreshes every open order and resolves to whether all succeeded. */
export function useRefreshOrders(): () => Promise<boolean> {
  const queryClient = useQueryClient();
  return useCallback(async () => {
    const filters = { queryKey: [ORDER_QUERY_KEY], type: 'active' } as const;
    // A response already on its way may predate the push or the tap that asks for this refresh.
    await queryClient.cancelQueries(filters);
    await queryClient.refetchQueries(filters);
    const queries = queryClient.getQueryCache().findAll(filters);
    return queries.every((query) => query.state.status !== 'error');
  }, [queryClient]);
}
