import { FollowButton } from "@features/follows";
import Button from "@shared/components/Button";
import ProfileHead from "@shared/components/ProfileHead";
import { openPath } from "@shared/libs/navigation";
import { capitalize } from "@shared/utils/format";
import { useForumDetails } from "../../../hooks/useForumDetails";

export default function ForumHead({ forum }) {
  const details = useForumDetails(forum);
  const { name, imageUrl, forumType, entityPath } = forum;

  return (
    <ProfileHead name={name} imageUrl={imageUrl} isSquare={forumType !== "actor"} details={details}>
      <FollowButton item={forum} />
      {entityPath && (
        <Button
          kind="secondary"
          title={`${capitalize(forumType)} page`}
          onPress={() => openPath(entityPath)}
          className="flex-1"
        />
      )}
    </ProfileHead>
  );
}
