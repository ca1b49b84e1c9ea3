import { FlashList } from "@shopify/flash-list";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import MoreState from "@shared/components/MoreState";
import { usePullToRefresh } from "@shared/hooks/usePullToRefresh";
import { useIsOnline } from "@shared/store/connectionStore";
import ThreadRow from "./ThreadRow";

const VIEWABILITY = { minimumViewTime: 50, viewAreaCoveragePercentThreshold: 3 };

// More is fetched when the reader is within this many posts of an end.
const MARGIN = 8;

const keyOfPost = (post) => post.id;
const layoutOfPost = ({ position, hidden }) => `${position === 1}:${hidden}`;

/** The posts, opened at `start` and loading on in both directions. `onView` gets the first and last in sight. */
export default function PostList({ ref, topic, thread, start, linkedPostId, onView, onJump }) {
  const { posts, hasEarlier, hasLater } = thread;
  const [hasLanded, setHasLanded] = useState(false);
  const [inSight, setInSight] = useState(null);
  const isOnline = useIsOnline();
  const pull = usePullToRefresh(async () => isOnline && thread.refresh());

  async function land() {
    const index = posts.findIndex(({ id }) => id === start.postId);
    if (index > 0) await ref.current.scrollToIndex({ index, animated: false });
    setHasLanded(true);
  }

  // Nothing counts as seen, and no earlier page moves the target, until the list has landed.
  const followReader = useEffectEvent(({ first, last }) => {
    onView(first, last);
    if (hasEarlier && first.position - posts[0].position < MARGIN) thread.loadEarlier();
    if (hasLater && posts.at(-1).position - last.position < MARGIN) thread.loadLater();
  });
  useEffect(() => {
    if (hasLanded && inSight) followReader(inSight);
  }, [hasLanded, inSight, hasLater]);

  const noteView = useCallback(({ viewableItems }) => {
    const seen = viewableItems.flatMap(({ item }) => item ?? []);
    if (seen.length > 0) setInSight({ first: seen[0], last: seen.at(-1) });
  }, []);

  return (
    <FlashList
      ref={ref}
      testID="thread"
      data={posts}
      keyExtractor={keyOfPost}
      getItemType={layoutOfPost}
      renderItem={({ item }) => (
        <ThreadRow post={item} topic={topic} isLinked={item.id === linkedPostId} onJump={onJump} />
      )}
      onLoad={land}
      onViewableItemsChanged={noteView}
      viewabilityConfig={VIEWABILITY}
      ListFooterComponent={
        hasLater ? <MoreState hasFailed={thread.laterHasFailed} onRetry={thread.loadLater} /> : null
      }
      {...pull}
    />
  );
}
