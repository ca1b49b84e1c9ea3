import { schemas } from "@charcha/contract";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import EyeOff from "lucide-react-native/icons/eye-off";
import Pencil from "lucide-react-native/icons/pencil";
import { topicActions } from "@features/moderation";
import { reportAction } from "@features/safety";
import IconButton from "@shared/components/IconButton";
import { showError } from "@shared/libs/toast";
import { gateAccountWrite, gateWrite } from "@shared/libs/writeGate";
import { ask, openMenu } from "@shared/store/overlayStore";
import { useViewer } from "@shared/store/sessionStore";
import { changeTopic, setWatchLevel } from "../../../services/topicWrites";
import { linkActions } from "../../../utils/linkActions";

const WATCH_TOGGLES = [
  { level: "watching", icon: Bell, on: "Watch topic", off: "Stop watching" },
  { level: "muted", icon: BellOff, on: "Mute topic", off: "Unmute topic" },
];

const watchActions = ({ id, watchLevel }) =>
  WATCH_TOGGLES.map(({ level, icon, on, off }) => ({
    label: level === watchLevel ? off : on,
    icon,
    onPress: () =>
      gateAccountWrite("choose what you hear of", () =>
        setWatchLevel(id, level === watchLevel ? "normal" : level),
      ),
  }));

function retitle({ id, title }) {
  const field = { label: "Title", initialValue: title, rule: schemas.topicInput.shape.title };
  ask({
    title: "Change the title",
    confirmLabel: "Save",
    field,
    send: (chosen) => changeTopic(id, { title: chosen }),
  });
}

const ownActions = (topic) =>
  [
    { label: "Change title", icon: Pencil, write: () => retitle(topic) },
    {
      label: topic.spoiler ? "Remove spoiler flag" : "Flag as spoiler",
      icon: EyeOff,
      write: () => changeTopic(topic.id, { spoiler: !topic.spoiler }).catch(showError),
    },
  ].map(
    ({ write, ...action }) =>
      !topic.locked && { ...action, onPress: () => gateWrite("change your topic", write) },
  );

export default function TopicMenuButton({ topic }) {
  const viewer = useViewer();
  const open = () =>
    openMenu(topic.title, [
      ...(viewer?.role === "moderator" ? topicActions(topic) : []),
      ...watchActions(topic),
      ...linkActions("topic", topic),
      ...(topic.authorId === viewer?.id ? ownActions(topic) : [reportAction(topic)]),
    ]);
  return <IconButton icon={Ellipsis} label="Topic options" onPress={open} />;
}
