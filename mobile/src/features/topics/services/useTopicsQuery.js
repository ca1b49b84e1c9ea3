import { usePagedQuery } from "@shared/hooks/usePagedQuery";
import { topicKeys } from "./topicKeys";
import { fetchTopics } from "./topicRequests";

export const useTopicsQuery = (forumId, sort) =>
  usePagedQuery({
    queryKey: topicKeys.list({ forumId, sort }),
    fetchPage: (page) => fetchTopics(forumId, { ...page, sort }),
  });
