import { schemas } from "@charcha/contract";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Lock from "lucide-react-native/icons/lock";
import Pin from "lucide-react-native/icons/pin";
import { showError } from "@shared/libs/toast";
import { gateWrite } from "@shared/libs/writeGate";
import { ask } from "@shared/store/overlayStore";
import { useViewer } from "@shared/store/sessionStore";
import { useTopicWrites } from "../services/useTopicWrites";

const HIDE_QUESTION = {
  title: "Hide this post?",
  message: "Its words and pictures go from everywhere. You can restore it later.",
  confirmLabel: "Hide",
  field: { label: "Reason", rule: schemas.reasonInput.shape.reason },
};

const menuAction = (label, icon, write) => ({
  label,
  icon,
  onPress: () => gateWrite("moderate", () => write().catch(showError)),
});

/** A moderator's menu actions for a post and for a topic. Anyone else gets none. */
export function useModeration() {
  const isModerator = useViewer()?.role === "moderator";
  const { setHidden, setFlag } = useTopicWrites();

  async function hide(post) {
    const reason = await ask(HIDE_QUESTION);
    if (reason) await setHidden(post, true, reason);
  }

  function postActions(post) {
    if (!isModerator) return [];
    if (post.hidden) return [menuAction("Restore post", Eye, () => setHidden(post, false))];
    return [{ ...menuAction("Hide post", EyeOff, () => hide(post)), isDestructive: true }];
  }

  function topicActions({ id, locked, pinned }) {
    if (!isModerator) return [];
    return [
      menuAction(locked ? "Unlock topic" : "Lock topic", Lock, () =>
        setFlag(id, "locked", !locked),
      ),
      menuAction(pinned ? "Unpin topic" : "Pin topic", Pin, () => setFlag(id, "pinned", !pinned)),
    ];
  }

  return { isModerator, postActions, topicActions };
}
