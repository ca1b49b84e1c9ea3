import { schemas } from "@charcha/contract";
import Composer from "@shared/components/Composer";
import { useDraftForm } from "@shared/hooks/useDraftForm";
import { isBlankHtml } from "@shared/utils/isBlankHtml";
import PostBodyField from "../../components/PostBodyField";
import { reply } from "../../services/topicWrites";
import { useTopicQuery } from "../../services/useTopicQuery";
import { replyDraftKey } from "../../utils/replies";
import QuoteField from "./components/QuoteField";

const isBlank = ({ body }) => isBlankHtml(body);

// The name comes from a link, so it is checked before it goes into HTML.
const greetingFor = (username) =>
  schemas.username.safeParse(username).success ? `<p>@${username}&nbsp;</p>` : "";

export default function ReplyScreen({ navigation, route }) {
  const { topicId, quote, to } = route.params;
  const topic = useTopicQuery(topicId).data;

  const form = useDraftForm({
    draftKey: replyDraftKey(topicId),
    purpose: "reply to this topic",
    schema: schemas.replyInput,
    blank: { body: greetingFor(to), quotePostId: null },
    given: quote && { quotePostId: quote },
    isBlank,
    send: (input, sendKey) => reply(topicId, input, sendKey),
    onSent: (post) => navigation.popTo("Topic", { id: topicId, post: post.id }),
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
