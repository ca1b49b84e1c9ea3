import { paths } from "@charcha/contract";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Share2 from "lucide-react-native/icons/share-2";
import IconButton from "@shared/components/IconButton";
import { shareCard } from "@shared/libs/share";
import { openMenu } from "@shared/store/overlayStore";
import { useModeration } from "../../../hooks/useModeration";

export default function PostMenuButton({ post, topic }) {
  const { isModerator, postActions } = useModeration();
  if (post.hidden && !isModerator) return null;

  const share = () => shareCard({ title: topic.title, targetPath: paths.post(topic.id, post.id) });
  const open = () =>
    openMenu(`Post #${post.position}`, [
      !post.hidden && { label: "Share post", icon: Share2, onPress: share },
      ...postActions(post),
    ]);

  return (
    <IconButton
      icon={Ellipsis}
      label={`Options for post ${post.position}`}
      tone="muted"
      size={20}
      onPress={open}
    />
  );
}
