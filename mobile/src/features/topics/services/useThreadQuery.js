import { useInfiniteQuery } from "@tanstack/react-query";
import { topicKeys } from "./topicKeys";
import { fetchPosts } from "./topicRequests";

// Bounds the memory of a long read, and the requests that a refresh makes.
const MAX_PAGES = 5;

const joinPages = ({ pages }) => ({
  posts: pages.flatMap((page) => page.items),
  pageCount: pages.at(-1).pageCount,
});

/** A run of a thread's pages that grows in both directions from `start`: `{ page }` or `{ post }`. */
export const useThreadQuery = (topicId, start, options) =>
  useInfiniteQuery({
    queryKey: topicKeys.thread(topicId, start),
    queryFn: ({ pageParam, signal }) => fetchPosts(topicId, pageParam, signal),
    initialPageParam: start,
    getNextPageParam: ({ page, pageCount }) => (page < pageCount ? { page: page + 1 } : null),
    getPreviousPageParam: ({ page }) => (page > 1 ? { page: page - 1 } : null),
    maxPages: MAX_PAGES,
    select: joinPages,
    meta: { keepsAllPages: true },
    ...options,
  });
