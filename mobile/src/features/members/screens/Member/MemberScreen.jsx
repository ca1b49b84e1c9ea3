import { FollowButton, useFollow } from "@features/follows";
import Header from "@shared/components/Header";
import LoadState from "@shared/components/LoadState";
import ProfileHead from "@shared/components/ProfileHead";
import Screen from "@shared/components/Screen";
import { useViewer } from "@shared/store/sessionStore";
import { capitalize, countOf, dotted, formatDate } from "@shared/utils/format";
import { hasContent } from "@shared/utils/hasContent";
import { useMemberQuery } from "../../services/useMemberQuery";

function MemberHead({ member }) {
  const { followerCount } = useFollow(member);
  const isMe = useViewer()?.id === member.id;
  const details = dotted(
    capitalize(member.role),
    `joined ${formatDate(member.createdAt)}`,
    countOf(followerCount, "follower"),
  );

  return (
    <ProfileHead name={member.displayName} imageUrl={member.avatarUrl} details={details}>
      {!isMe && <FollowButton item={member} />}
    </ProfileHead>
  );
}

export default function MemberScreen({ route }) {
  const query = useMemberQuery(route.params.id);
  return (
    <Screen hasWash>
      <Header />
      {hasContent(query) ? <MemberHead member={query.data} /> : <LoadState query={query} />}
    </Screen>
  );
}
