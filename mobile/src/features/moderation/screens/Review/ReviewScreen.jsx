import { paths } from "@charcha/contract";
import { ScrollView } from "react-native";
import Header from "@shared/components/Header";
import LoadState from "@shared/components/LoadState";
import Screen from "@shared/components/Screen";
import SectionTitle from "@shared/components/SectionTitle";
import { openPath } from "@shared/libs/navigation";
import { hasContent } from "@shared/utils/hasContent";
import ActionButtons from "../../components/ActionButtons";
import InspectedPost from "../../components/InspectedPost";
import ReportList from "../../components/ReportList";
import { usePostContextQuery, useReportsQuery } from "../../services/moderationQueries";
import { hidingAction, verdictActions } from "../../services/moderatorActions";
import Revisions from "./components/Revisions";

function Review({ item, postId, context: { topic, posts, revisions }, reports }) {
  const post = posts.find(({ id }) => id === postId);
  const actions = [
    !post.deleted && hidingAction({ type: "post", ...post }),
    (item.type === "topic" || topic.hidden) && hidingAction({ type: "topic", ...topic }),
    !topic.hidden && {
      label: "Open the thread",
      onPress: () => openPath(paths.post(topic.id, postId)),
    },
    ...(reports.some(({ status }) => status === "open") ? verdictActions(item) : []),
  ];

  return (
    <ScrollView contentContainerClassName="pb-6">
      <ActionButtons actions={actions} />
      <SectionTitle title={topic.hidden ? `${topic.title} (hidden)` : topic.title} />
      {posts.map((shown) => (
        <InspectedPost key={shown.id} post={shown} isSubject={shown === post} />
      ))}
      <Revisions revisions={revisions} />
      <ReportList reports={reports} />
    </ScrollView>
  );
}

/** A post or a topic in its context, with all that is known against it. */
export default function ReviewScreen({ route }) {
  const { type, id, postId } = route.params;
  const context = usePostContextQuery(postId);
  const reports = useReportsQuery({ type, id });
  const waiting = [context, reports].find((query) => !hasContent(query));

  return (
    <Screen>
      <Header title={`Review ${type}`} />
      {waiting ? (
        <LoadState query={waiting} skeleton="text" />
      ) : (
        <Review
          item={{ type, id }}
          postId={postId}
          context={context.data}
          reports={reports.data.items}
        />
      )}
    </Screen>
  );
}
