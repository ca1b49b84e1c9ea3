import Ban from "lucide-react-native/icons/ban";
import { View } from "react-native";
import Chip from "@shared/components/Chip";
import Header from "@shared/components/Header";
import MemberLink from "@shared/components/MemberLink";
import PagedList from "@shared/components/PagedList";
import Screen from "@shared/components/Screen";
import { blockAction } from "../../services/safetyActions";
import { useBlocksQuery } from "../../services/useBlocksQuery";

const EMPTY = {
  icon: Ban,
  title: "You haven't blocked anyone",
  message: "You can block a member from their profile or any of their posts.",
};

function renderMember({ item: member }) {
  const { label, onPress } = blockAction(member, true);
  return (
    <View className="flex-row items-center justify-between gap-3 px-4 py-1.5">
      <MemberLink member={member} />
      <Chip title="Unblock" label={label} onPress={onPress} />
    </View>
  );
}

export default function BlocksScreen() {
  return (
    <Screen>
      <Header title="Blocked members" />
      <PagedList query={useBlocksQuery()} renderItem={renderMember} empty={EMPTY} />
    </Screen>
  );
}
