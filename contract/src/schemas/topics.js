import { z } from "zod";
import { LIMITS } from "../limits.js";
import { richText } from "../richText.js";
import { plainText } from "../text.js";
import {
  author,
  cardOf,
  count,
  cursorQuery,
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
  spoiler: z.boolean().default(false),
  poll: pollInput.nullish(),
});

export const replyInput = z.object({
  body: postBody,
  quotePostId: id.nullish(),
  /** The post that this answers without quoting it. Its author is notified. */
  replyToPostId: id.nullish(),
});

export const topicChanges = z
  .object({ title: topicInput.shape.title, spoiler: z.boolean() })
  .partial();

export const postChanges = z.object({ body: postBody });

export const TOPIC_SORTS = ["latest", "unread", "top"];

export const topicsQuery = cursorQuery.extend({ sort: z.enum(TOPIC_SORTS).default("latest") });

export const readInput = z.object({ position: z.int32().min(1) });

/** "watching" is told of every reply, "normal" of those to the member, and "muted" of nothing. */
export const watchLevel = z.enum(["watching", "normal", "muted"]);

export const watchInput = z.object({ level: watchLevel });

export const voteInput = z.object({
  optionIds: listInput(id, { min: 1, max: LIMITS.pollOptions.max }, "Choose an option."),
});

export const postsQuery = z.object({
  page: z.coerce.number("A page is a number from 1.").int().min(1).max(1_000_000).optional(),
  post: id.optional(),
  resume: z.stringbool().optional(),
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
  spoiler: z.boolean(),
  slowSeconds: count,
  pollId: id.nullable(),
  postCount: count,
  likeCount: count,
  createdAt: timestamp,
  lastPostAt: timestamp,
});

export const topic = topicCard.extend({ poll: poll.nullable(), watchLevel });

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
    .strictObject({
      hidden: z.boolean(),
      authorId: id.nullable(),
      authorName: z.string().nullable(),
      excerpt: z.string(),
    })
    .nullable(),
  mentions: z.array(z.string()),
  likeCount: count,
  createdAt: timestamp,
  editedAt: timestamp.nullable(),
  ...marks,
});

export const postsPage = z.strictObject({
  items: z.array(post),
  page: count,
  pageCount: count,
  /** With `?resume=true`: the first unread post, or the last when all are read. Null in a topic never opened. */
  resumePostId: id.nullable().optional(),
});

/** A post outside its thread. Its title is its topic's. */
export const postCard = cardOf(z.literal("post"), {
  topicId: id,
  forumId: id,
  authorId: id,
  position: count,
  createdAt: timestamp,
});
