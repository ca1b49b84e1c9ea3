import { paths, schemas } from "@charcha/contract";
import Composer from "@shared/components/Composer";
import { useDraftForm } from "@shared/hooks/useDraftForm";
import { openPath } from "@shared/libs/navigation";
import { showToast } from "@shared/libs/toast";
import { isBlankHtml } from "@shared/utils/isBlankHtml";
import PostBodyField from "../../components/PostBodyField";
import { furthestSeenIn } from "../../hooks/useReadProgress";
import { reply } from "../../services/topicWrites";
import { useTopicQuery } from "../../services/useTopicQuery";
import { replyDraftKey } from "../../utils/replies";
import QuoteField from "./components/QuoteField";

const isBlank = ({ body }) => isBlankHtml(body);

// With more unread posts than this before the new reply, the reader keeps their place.
const MAX_POSTS_SKIPPED = 10;

// The name comes from a link, so it is checked before it goes into HTML.
function addressedTo(username, body) {
  if (!schemas.username.safeParse(username).success || body.includes(`@${username}`)) return body;
  return `${body}<p>@${username}&nbsp;</p>`;
}

export default function ReplyScreen({ navigation, route }) {
  const { topicId, quote, answer, to } = route.params;
  const topic = useTopicQuery(topicId).data;

  function showReply({ id, position }) {
    const isFarBehind = position - furthestSeenIn(topicId) > MAX_POSTS_SKIPPED;
    if (!isFarBehind) return navigation.popTo("Topic", { id: topicId, post: id });
    navigation.goBack();
    showToast(`Posted as #${position}. Tap to go there.`, () => openPath(paths.post(topicId, id)));
  }

  const form = useDraftForm({
    draftKey: replyDraftKey(topicId),
    purpose: "reply to this topic",
    schema: schemas.replyInput,
    blank: { body: "", quotePostId: null, replyToPostId: null },
    prepare: ({ body, quotePostId, replyToPostId }) => ({
      body: addressedTo(to, body),
      quotePostId: quote ?? quotePostId,
      replyToPostId: answer ?? replyToPostId,
    }),
    isBlank,
    send: (input, sendKey) => reply(topicId, input, sendKey),
    onSent: showReply,
  });

  return (
    <Composer title={topic?.title ?? "Reply"} sendTitle="Send" form={form}>
      <QuoteField control={form.control} topicId={topicId} />
      <PostBodyField
        control={form.control}
        topicId={topicId}
        label="Your reply"
        placeholder="Write a reply…"
        autoFocus
      />
    </Composer>
  );
}
