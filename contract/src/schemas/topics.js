import { z } from "zod";
import { LIMITS } from "../limits.js";
import { richText } from "../richText.js";
import { plainText } from "../text.js";
import {
  author,
  cardOf,
  count,
  id,
  listInput,
  marks,
  momentInput,
  picture,
  timestamp,
} from "./common.js";

const OPTIONS_HINT = `A poll has ${LIMITS.pollOptions.min} to ${LIMITS.pollOptions.max} options.`;

export const pollInput = z.object({
  options: listInput(
    plainText("An option", LIMITS.pollLabel),
    LIMITS.pollOptions,
    OPTIONS_HINT,
  ).refine(
    (labels) => new Set(labels.map((label) => label.toLowerCase())).size === labels.length,
    "Two options say the same thing.",
  ),
  multi: z.boolean().default(false),
  closesAt: momentInput.nullish(),
});

const postBody = richText("Your post", LIMITS.postBody);

export const topicInput = z.object({
  title: plainText("The title", LIMITS.topicTitle),
  body: postBody,
  poll: pollInput.nullish(),
});

export const replyInput = z.object({ body: postBody, quotePostId: id.nullish() });

export const voteInput = z.object({
  optionIds: listInput(id, { min: 1, max: LIMITS.pollOptions.max }, "Choose an option."),
});

export const reasonInput = z.object({ reason: plainText("The reason", LIMITS.moderationReason) });

export const postsQuery = z.object({
  page: z.coerce.number("A page is a number from 1.").int().min(1).max(1_000_000).optional(),
  post: id.optional(),
});

export const poll = z.strictObject({
  id,
  options: z.array(z.strictObject({ id, label: z.string(), votes: count })),
  multi: z.boolean(),
  closesAt: timestamp.nullable(),
  closed: z.boolean(),
  voterCount: count,
  myOptionIds: z.array(id),
});

export const topicCard = cardOf(z.literal("topic"), {
  forumId: id,
  forumName: z.string(),
  authorId: id,
  author,
  lastPoster: author,
  picture: picture.nullable(),
  pinned: z.boolean(),
  locked: z.boolean(),
  pollId: id.nullable(),
  postCount: count,
  likeCount: count,
  createdAt: timestamp,
  lastPostAt: timestamp,
});

export const topic = topicCard.extend({ poll: poll.nullable() });

/** A removed post keeps its place, with an empty body and no author. */
export const post = z.strictObject({
  type: z.literal("post"),
  id,
  topicId: id,
  position: count,
  hidden: z.boolean(),
  authorId: id.nullable(),
  author: author.nullable(),
  body: z.string(),
  quotePostId: id.nullable(),
  quote: z
    .strictObject({ hidden: z.boolean(), authorName: z.string().nullable(), excerpt: z.string() })
    .nullable(),
  likeCount: count,
  createdAt: timestamp,
  ...marks,
});

export const postsPage = z.strictObject({ items: z.array(post), page: count, pageCount: count });
