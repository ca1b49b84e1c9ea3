import { usePagedQuery } from "@shared/hooks/usePagedQuery";
import { topicKeys } from "./topicKeys";
import { fetchWritings } from "./topicRequests";

/** A member's "topics" or "replies". */
export const useWritingsQuery = (memberId, kind) =>
  usePagedQuery({
    queryKey: topicKeys.list({ memberId, kind }),
    fetchPage: (page) => fetchWritings(memberId, kind, page),
  });
