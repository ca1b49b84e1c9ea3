import { QueryClient } from "@tanstack/react-query";

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      // What was read stays for offline use; `cacheOnDevice` bounds what outlives a restart.
      gcTime: 24 * 60 * 60 * 1000,
      retry: (failures, error) => failures < 1 && !error.isRefusal,
    },
    // A write is tried once, now. It is never queued for later.
    mutations: { networkMode: "always", gcTime: 0 },
  },
});
