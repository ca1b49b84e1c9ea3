import { usePagedQuery } from "@shared/hooks/usePagedQuery";
import { feedKeys } from "./feedKeys";
import { fetchHome } from "./feedRequests";

export function useFeedQuery({ isGuest, filter }) {
  const source = isGuest ? "highlights" : "feed";
  return usePagedQuery({
    queryKey: feedKeys.list(source, filter),
    fetchPage: (page) => fetchHome(source, { ...page, filter }),
    meta: { isAlwaysKept: !filter },
  });
}
