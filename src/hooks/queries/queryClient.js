import { QueryClient } from "@tanstack/react-query";

/** Prefix of the key of every query that reads the repository. */
export const MACHINES_KEY = "machines";

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // Only a write makes a result stale. An unobserved result is dropped at once, so that a
      // screen never opens on data from before a write.
      queries: { networkMode: "always", retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

export async function refreshMachineQueries(queryClient) {
  const filters = { queryKey: [MACHINES_KEY] };
  // Without the cancellation, a query in its first fetch would keep that fetch's outdated result.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
