import { useState } from "react";
import Button from "@shared/components/Button";
import SectionTitle from "@shared/components/SectionTitle";
import { useViewer } from "@shared/store/sessionStore";
import { useFollowedForumsQuery } from "../../../services/useFollowedForumsQuery";
import ForumRow from "./ForumRow";

const SHOWN_AT_FIRST = 5;

export default function FollowedForums() {
  const query = useFollowedForumsQuery({ enabled: Boolean(useViewer()) });
  const [isExpanded, setIsExpanded] = useState(false);

  const forums = query.data?.items ?? [];
  if (forums.length === 0) return null;

  const shown = isExpanded ? forums : forums.slice(0, SHOWN_AT_FIRST);
  const showMore = () => (isExpanded ? query.fetchNextPage() : setIsExpanded(true));
  return (
    <>
      <SectionTitle title="Your forums" />
      {shown.map((forum) => (
        <ForumRow key={forum.id} forum={forum} isFollowedList />
      ))}
      {(shown.length < forums.length || query.hasNextPage) && (
        <Button
          kind="link"
          title="Show more"
          isBusy={query.isFetchingNextPage}
          onPress={showMore}
        />
      )}
    </>
  );
}
