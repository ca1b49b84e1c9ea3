import Ellipsis from "lucide-react-native/icons/ellipsis";
import Share2 from "lucide-react-native/icons/share-2";
import { useState } from "react";
import Header from "@shared/components/Header";
import IconButton from "@shared/components/IconButton";
import LoadState from "@shared/components/LoadState";
import Screen from "@shared/components/Screen";
import { shareCard } from "@shared/libs/share";
import { openMenu } from "@shared/store/overlayStore";
import { hasContent } from "@shared/utils/hasContent";
import { useModeration } from "../../hooks/useModeration";
import { useThreadQuery } from "../../services/useThreadQuery";
import { useTopicQuery } from "../../services/useTopicQuery";
import ReplyBar from "./components/ReplyBar";
import Thread from "./components/Thread";
import ThreadBar from "./components/ThreadBar";

function TopicActions({ topic }) {
  const actions = useModeration().topicActions(topic);
  const share = { label: "Share topic", icon: Share2, onPress: () => shareCard(topic) };
  if (actions.length === 0) return <IconButton {...share} />;
  return (
    <IconButton
      icon={Ellipsis}
      label="Topic options"
      onPress={() => openMenu(topic.title, [share, ...actions])}
    />
  );
}

export default function TopicScreen({ navigation, route }) {
  const { id, post, page = 1 } = route.params;
  const topicQuery = useTopicQuery(id);
  const thread = useThreadQuery(id, post ? { post } : { page: Number(page) });
  const [pageInView, setPageInView] = useState(Number(page));
  const [jumpCount, setJumpCount] = useState(0);
  const topic = topicQuery.data;

  // Counted, because a reader who has scrolled away may ask again for the place where they began.
  function jumpTo(place) {
    navigation.setParams({ post: undefined, page: undefined, ...place });
    setJumpCount(jumpCount + 1);
  }

  return (
    <Screen>
      <Header title={topic?.title} actions={topic && <TopicActions topic={topic} />} />
      {topic && (
        <ThreadBar
          topic={topic}
          page={pageInView}
          pageCount={thread.data?.pageCount}
          onJump={jumpTo}
        />
      )}
      {topic && hasContent(thread) ? (
        <>
          <Thread
            key={`${post}:${page}:${jumpCount}`}
            topic={topic}
            query={thread}
            linkedPostId={post}
            startPage={Number(page)}
            onRefresh={topicQuery.refetch}
            onPageInView={setPageInView}
            onJump={jumpTo}
          />
          <ReplyBar topic={topic} />
        </>
      ) : (
        <LoadState query={topic ? thread : topicQuery} skeleton="text" />
      )}
    </Screen>
  );
}
