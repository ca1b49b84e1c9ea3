import Ellipsis from "lucide-react-native/icons/ellipsis";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import { useState } from "react";
import { recordAction } from "@features/moderation";
import { blockAction, reportAction, useIsBlocked } from "@features/safety";
import { ReplyRow, TopicRow, useWritingsQuery } from "@features/topics";
import Header from "@shared/components/Header";
import IconButton from "@shared/components/IconButton";
import LoadState from "@shared/components/LoadState";
import PagedList from "@shared/components/PagedList";
import Screen from "@shared/components/Screen";
import TabStrip from "@shared/components/TabStrip";
import { openMenu } from "@shared/store/overlayStore";
import { useViewer } from "@shared/store/sessionStore";
import { hasContent } from "@shared/utils/hasContent";
import { useMemberQuery } from "../../services/useMemberQuery";
import MemberHead from "./components/MemberHead";

const TABS = [
  { value: "topics", title: "Topics" },
  { value: "replies", title: "Replies" },
];

const renderWriting = ({ item }) =>
  item.type === "topic" ? <TopicRow topic={item} namesForum /> : <ReplyRow post={item} />;

export default function MemberScreen({ route }) {
  const { id } = route.params;
  const [tab, setTab] = useState("topics");
  const query = useMemberQuery(id);
  const writings = useWritingsQuery(id, tab);
  const viewer = useViewer();
  const isBlocked = useIsBlocked(id);
  const member = hasContent(query) ? query.data : null;
  const isMe = viewer?.id === id;

  const openOptions = () =>
    openMenu(member.displayName, [
      reportAction(member),
      blockAction(member, isBlocked),
      viewer?.role === "moderator" && recordAction(member),
    ]);

  return (
    <Screen hasWash>
      <Header
        actions={
          member &&
          !isMe && <IconButton icon={Ellipsis} label="Member options" onPress={openOptions} />
        }
      />
      {member ? (
        <PagedList
          query={writings}
          renderItem={renderWriting}
          skeleton="text"
          empty={{
            icon: MessagesSquare,
            title: `No ${tab} yet`,
            message: isMe && "What you write in the forums will be here.",
          }}
          header={
            <>
              <MemberHead member={member} isMe={isMe} isBlocked={isBlocked} />
              <TabStrip tabs={TABS} value={tab} onChange={setTab} />
            </>
          }
        />
      ) : (
        <LoadState query={query} />
      )}
    </Screen>
  );
}
