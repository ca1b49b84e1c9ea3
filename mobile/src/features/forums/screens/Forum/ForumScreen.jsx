import MessagesSquare from "lucide-react-native/icons/messages-square";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import { TopicRow, useTopicsQuery } from "@features/topics";
import Button from "@shared/components/Button";
import Header from "@shared/components/Header";
import PagedList from "@shared/components/PagedList";
import Screen from "@shared/components/Screen";
import { useRefetchOnFocus } from "@shared/hooks/useRefetchOnFocus";
import { openScreen } from "@shared/libs/navigation";
import { gateWrite } from "@shared/libs/writeGate";
import { useForumQuery } from "../../services/useForumQuery";
import ForumHead from "./components/ForumHead";

const CLEAR_OF_BUTTON = 88;
const EMPTY = { icon: MessagesSquare, title: "No topics yet", message: "Start the first one." };

const renderTopic = ({ item }) => <TopicRow topic={item} />;

export default function ForumScreen({ route }) {
  const { id } = route.params;
  const forumQuery = useForumQuery(id);
  const topics = useTopicsQuery(id);
  const forum = forumQuery.data;
  useRefetchOnFocus(forumQuery);

  const startTopic = () =>
    gateWrite("start a topic", () => openScreen("NewTopic", { forumId: id }));

  return (
    <Screen hasWash>
      <Header />
      <View className="flex-1">
        <PagedList
          query={topics}
          renderItem={renderTopic}
          skeleton="text"
          empty={EMPTY}
          header={forum ? <ForumHead forum={forum} /> : null}
          clearance={CLEAR_OF_BUTTON}
        />
        {forum && (
          <Button
            icon={Plus}
            title="New topic"
            onPress={startTopic}
            className="absolute bottom-5 right-4 py-3.5"
          />
        )}
      </View>
    </Screen>
  );
}
