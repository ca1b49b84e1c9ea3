import { useMark } from "@shared/hooks/useMark";
import { sendLiked } from "./topicRequests";

export function useLike(post) {
  const mark = useMark(post, {
    name: "liked",
    purpose: "like this post",
    send: (isOn) => sendLiked(post.id, isOn),
  });
  return { ...mark, likeCount: Math.max(0, post.likeCount + mark.countShift) };
}
