import { pageOfPosition } from "@charcha/contract";
import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import MoreState from "@shared/components/MoreState";
import { usePullToRefresh } from "@shared/hooks/usePullToRefresh";
import { useIsOnline } from "@shared/store/connectionStore";
import PostRow from "./PostRow";
import RemovedPost from "./RemovedPost";
import TopicOpening from "./TopicOpening";

const VIEWABILITY = { minimumViewTime: 50, viewAreaCoveragePercentThreshold: 3 };

const keyOfPost = (post) => post.id;
const layoutOfPost = ({ position, hidden }) => `${position === 1}:${hidden}`;

/** The posts, opened at the linked post or at the top of `startPage`, and loading on in both directions. */
export default function Thread({
  topic,
  query,
  linkedPostId,
  startPage,
  onRefresh,
  onPageInView,
  onJump,
}) {
  const list = useRef(null);
  const [hasLanded, setHasLanded] = useState(false);
  const [isNearStart, setIsNearStart] = useState(false);
  const isOnline = useIsOnline();
  const { posts } = query.data;
  const { hasNextPage, hasPreviousPage, fetchNextPage, fetchPreviousPage, isFetching } = query;
  const pull = usePullToRefresh(
    async () => isOnline && Promise.all([query.refetch(), onRefresh()]),
  );

  async function land() {
    const index = posts.findIndex((post) =>
      linkedPostId ? post.id === linkedPostId : pageOfPosition(post.position) === startPage,
    );
    if (index > 0) await list.current.scrollToIndex({ index, animated: false });
    setHasLanded(true);
  }

  // Earlier pages wait for the landing, or they would move its target.
  const needsEarlier =
    hasLanded && isNearStart && hasPreviousPage && !isFetching && !query.isFetchPreviousPageError;
  useEffect(() => {
    if (!needsEarlier) return;
    fetchPreviousPage().then(() => setIsNearStart(false));
  }, [needsEarlier, fetchPreviousPage]);

  function noteView({ viewableItems: [first] }) {
    if (!first?.item) return;
    onPageInView(pageOfPosition(first.item.position));
    setIsNearStart(first.index < 8);
  }

  const loadLater = () => hasNextPage && fetchNextPage({ cancelRefetch: false });

  function renderPost({ item: post }) {
    const Row = post.hidden ? RemovedPost : PostRow;
    const row = (
      <Row post={post} topic={topic} isLinked={post.id === linkedPostId} onJump={onJump} />
    );
    return post.position === 1 ? <TopicOpening topic={topic}>{row}</TopicOpening> : row;
  }

  return (
    <FlashList
      ref={list}
      testID="thread"
      data={posts}
      keyExtractor={keyOfPost}
      getItemType={layoutOfPost}
      renderItem={renderPost}
      onLoad={land}
      onViewableItemsChanged={noteView}
      viewabilityConfig={VIEWABILITY}
      onEndReached={loadLater}
      onEndReachedThreshold={1}
      ListFooterComponent={
        hasNextPage ? (
          <MoreState hasFailed={query.isFetchNextPageError} onRetry={loadLater} />
        ) : null
      }
      {...pull}
    />
  );
}
