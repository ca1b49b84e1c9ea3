import { LIMITS } from "@charcha/contract";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { topicKeys } from "./topicKeys";
import { fetchMentions } from "./topicRequests";

export const useMentionsQuery = (typed, topicId) =>
  useQuery({
    queryKey: topicKeys.mentions(typed, topicId),
    queryFn: ({ signal }) => fetchMentions(typed, topicId, signal),
    enabled: typed.length <= LIMITS.username.max,
    placeholderData: keepPreviousData,
    meta: { isNeverKept: true },
  });
