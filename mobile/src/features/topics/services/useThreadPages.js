import { useQueries } from "@tanstack/react-query";
import { useState } from "react";
import { hasContent } from "@shared/utils/hasContent";
import { isFull, pageQuery, reloadPage } from "./threadCache";

/** How many of `queries`, from the first, hold a page that passes `test`. */
function runLength(queries, test) {
  const end = queries.findIndex((query) => !test(query.data));
  return end < 0 ? queries.length : end;
}

/** An unbroken run of a thread's posts, which grows in both directions from `startPage`. */
export function useThreadPages(topicId, startPage, pageInView) {
  const [{ first, last }, setRange] = useState({ first: startPage, last: startPage });
  const numbers = Array.from({ length: last - first + 1 }, (_, step) => first + step);

  // Pages far behind the reader are not refreshed until the reader returns to them.
  const isWanted = (page) => page === last || Math.abs(page - pageInView) <= 1;
  const queries = useQueries({
    queries: numbers.map((page) => ({
      ...pageQuery(topicId, page),
      enabled: ({ state }) => isWanted(page) || !isFull(state.data),
    })),
  });

  // A page kept from when it was the last is short, and would leave a gap before the next.
  const start = startPage - first;
  const from = start - runLength(queries.slice(0, start).reverse(), isFull);
  const through = start + runLength(queries.slice(start), isFull);
  const pages = queries.slice(from, through + 1).flatMap(({ data }) => data ?? []);
  const pageCount = Math.max(0, ...pages.map((page) => page.pageCount));
  const [head, tail] = [pages[0], pages.at(-1)];

  const reach = (query, change) =>
    query.isError ? query.refetch() : setRange((range) => ({ ...range, ...change }));
  return {
    startQuery: queries[start],
    isReady: hasContent(queries[start]),
    posts: pages.flatMap(({ items }) => items),
    pageCount,
    hasEarlier: head?.page > 1,
    hasLater: tail?.page < pageCount,
    laterHasFailed: queries.at(-1).isError,
    loadEarlier: () => reach(queries[0], { first: Math.min(first, head.page - 1) }),
    loadLater: () => reach(queries.at(-1), { last: Math.max(last, tail.page + 1) }),
    refresh: () => Promise.all(numbers.filter(isWanted).map((page) => reloadPage(topicId, page))),
  };
}
