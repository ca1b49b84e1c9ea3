import SearchX from "lucide-react-native/icons/search-x";
import { useState } from "react";
import { View } from "react-native";
import { moveTopic } from "@features/moderation";
import Header from "@shared/components/Header";
import MenuRow from "@shared/components/MenuRow";
import PagedList from "@shared/components/PagedList";
import Screen from "@shared/components/Screen";
import SearchBox from "@shared/components/SearchBox";
import { useSettledValue } from "@shared/hooks/useSettledValue";
import { showError, showToast } from "@shared/libs/toast";
import { gateWrite } from "@shared/libs/writeGate";
import { capitalize, dotted } from "@shared/utils/format";
import { useDirectoryQuery } from "../../services/useDirectoryQuery";

const NO_MATCH = { icon: SearchX, title: "No forum by that name", message: "Try fewer letters." };

export default function MoveTopicScreen({ navigation, route }) {
  const [text, setText] = useState("");
  const query = useDirectoryQuery({ q: useSettledValue(text.trim()) || undefined });

  async function moveTo(forum) {
    await moveTopic(route.params.topicId, forum.id);
    showToast(`Moved to ${forum.name}`);
    navigation.goBack();
  }

  const renderForum = ({ item: forum }) => (
    <MenuRow
      title={dotted(forum.name, capitalize(forum.forumType))}
      onPress={() => gateWrite("moderate", () => moveTo(forum).catch(showError))}
    />
  );

  return (
    <Screen>
      <Header title="Move topic to…" />
      <View className="px-4 pb-1.5">
        <SearchBox label="Find a forum" value={text} onChange={setText} />
      </View>
      <PagedList query={query} renderItem={renderForum} empty={NO_MATCH} />
    </Screen>
  );
}
