import { usePagedQuery } from "@shared/hooks/usePagedQuery";
import { forumKeys } from "./forumKeys";
import { fetchFollowedForums } from "./forumRequests";

// Fetched on each return to the tab, and not at each Follow, which would move the directory under the finger.
export const useFollowedForumsQuery = ({ enabled }) =>
  usePagedQuery({
    queryKey: forumKeys.followed,
    fetchPage: fetchFollowedForums,
    enabled,
    staleTime: 0,
  });
