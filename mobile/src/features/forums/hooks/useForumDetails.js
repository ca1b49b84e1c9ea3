import { useFollow } from "@features/follows";
import { capitalize, countOf, dotted } from "@shared/utils/format";

/** "Show · 4,120 topics · 18.2K followers", counting the viewer's own tap at once. */
export function useForumDetails(forum) {
  const { followerCount } = useFollow(forum);
  return dotted(
    capitalize(forum.forumType),
    countOf(forum.topicCount, "topic"),
    countOf(followerCount, "follower"),
  );
}
