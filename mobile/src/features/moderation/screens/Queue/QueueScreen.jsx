import ScrollText from "lucide-react-native/icons/scroll-text";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState } from "react";
import Header from "@shared/components/Header";
import PagedList from "@shared/components/PagedList";
import Screen from "@shared/components/Screen";
import TabStrip from "@shared/components/TabStrip";
import LogRow from "../../components/LogRow";
import { useLogQuery, useQueueQuery } from "../../services/moderationQueries";
import QueueRow from "./components/QueueRow";

const TABS = [
  { value: "queue", title: "Reports" },
  { value: "log", title: "Log" },
];

const NO_REPORTS = {
  icon: ShieldCheck,
  title: "No open reports",
  message: "What members report will be here, the most reported first.",
};
const NO_ACTIONS = {
  icon: ScrollText,
  title: "Nothing has been done yet",
  message: "Every moderator's actions will be listed here.",
};

const renderReport = ({ item }) => <QueueRow entry={item} />;
const renderAction = ({ item }) => <LogRow entry={item} />;

function Queue() {
  return (
    <PagedList
      query={useQueueQuery()}
      renderItem={renderReport}
      skeleton="text"
      empty={NO_REPORTS}
    />
  );
}

function Log() {
  return (
    <PagedList query={useLogQuery()} renderItem={renderAction} skeleton="text" empty={NO_ACTIONS} />
  );
}

export default function QueueScreen() {
  const [tab, setTab] = useState("queue");
  return (
    <Screen>
      <Header title="Moderation" />
      <TabStrip tabs={TABS} value={tab} onChange={setTab} />
      {tab === "queue" ? <Queue /> : <Log />}
    </Screen>
  );
}
