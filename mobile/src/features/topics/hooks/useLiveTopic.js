import { pageOfPosition } from "@charcha/contract";
import { useEffect } from "react";
import { onLiveEvent, viewTopic } from "@shared/libs/live";
import { queryClient } from "@shared/libs/queryClient";
import { topicKeys } from "../services/topicKeys";

// On a finale night replies come faster than a phone should fetch them.
const BATCH_DELAY = 1000;

/** Keeps an open topic up to date from the socket, and fetches what it missed after a drop. */
export function useLiveTopic(topicId) {
  useEffect(() => {
    const changedPages = new Set();
    let timer = null;

    function refresh() {
      // A fetch that began before the change is left to finish, or on a slow line none ever would.
      if (queryClient.isFetching({ queryKey: topicKeys.everythingOf(topicId) }) > 0) {
        timer = setTimeout(refresh, BATCH_DELAY);
        return;
      }
      const keys = changedPages.has("all")
        ? [topicKeys.everythingOf(topicId)]
        : [
            topicKeys.topic(topicId),
            ...[...changedPages].map((page) => topicKeys.page(topicId, page)),
          ];
      keys.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
      changedPages.clear();
      timer = null;
    }

    function note(page) {
      changedPages.add(page);
      timer ??= setTimeout(refresh, BATCH_DELAY / 4);
    }

    const stopListening = onLiveEvent((event) => {
      if (event.type === "viewing" && event.topicIds.includes(topicId)) note("all");
      if (event.topicId !== topicId) return;
      // A changed post may be quoted on any page, and the first post of a page changes the count of pages.
      const isOnOnePage =
        event.type === "post.new" &&
        pageOfPosition(event.position) === pageOfPosition(event.position - 1);
      note(isOnOnePage ? pageOfPosition(event.position) : "all");
    });
    const stopViewing = viewTopic(topicId);

    return () => {
      clearTimeout(timer);
      stopListening();
      stopViewing();
    };
  }, [topicId]);
}
