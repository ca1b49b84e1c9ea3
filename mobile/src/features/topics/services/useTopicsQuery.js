import { usePagedQuery } from "@shared/hooks/usePagedQuery";
import { topicKeys } from "./topicKeys";
import { fetchTopics } from "./topicRequests";

export const useTopicsQuery = (forumId) =>
  usePagedQuery({
    queryKey: topicKeys.list(forumId),
    fetchPage: (page) => fetchTopics(forumId, page),
  });
