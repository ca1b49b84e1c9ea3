import { QueryClient } from "@tanstack/react-query";

export const FRESH_FOR = 30_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: FRESH_FOR,
      // What was read stays for offline use; `cacheOnDevice` bounds what outlives a restart.
      gcTime: 24 * 60 * 60 * 1000,
      retry: (failures, error) => failures < 1 && !error.isRefusal,
    },
    // A write is tried once, now. It is never queued for later.
    mutations: { networkMode: "always", gcTime: 0 },
  },
});
