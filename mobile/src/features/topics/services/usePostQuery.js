import { useQuery } from "@tanstack/react-query";
import { fetchPageAt, findCachedPost } from "./threadCache";
import { topicKeys } from "./topicKeys";

/** One post of a topic, at once when its page is on the device. */
export const usePostQuery = (topicId, postId) =>
  useQuery({
    queryKey: topicKeys.post(topicId, postId),
    queryFn: async ({ signal }) =>
      (await fetchPageAt(topicId, { post: postId }, signal)).items.find(({ id }) => id === postId),
    initialData: () => findCachedPost(topicId, postId),
    enabled: Boolean(postId),
    gcTime: 0,
    meta: { isNeverKept: true },
  });
