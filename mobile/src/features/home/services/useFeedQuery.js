import { usePagedQuery } from "@shared/hooks/usePagedQuery";
import { FRESH_FOR } from "@shared/libs/queryClient";
import { feedKeys } from "./feedKeys";
import { fetchHome } from "./feedRequests";

export function useFeedQuery({ isGuest, filter }) {
  const source = isGuest ? "highlights" : "feed";
  return usePagedQuery({
    queryKey: feedKeys.list(source, filter),
    fetchPage: (page) => fetchHome(source, { ...page, filter }),
    meta: { isAlwaysKept: !filter },
    // Someone whose Home is empty is waiting for its first card.
    staleTime: ({ state }) => (state.data?.pages[0].items.length ? FRESH_FOR : 0),
  });
}
