import { z } from "zod";
import { LIMITS } from "../limits.js";
import { richText } from "../richText.js";
import { plainText } from "../text.js";
import { author, cardOf, count, cursorQuery, id, listInput, picture, timestamp } from "./common.js";
import { entity } from "./entities.js";
import { mediaId } from "./media.js";

export const CATEGORY_NAMES = {
  tv: "TV",
  bollywood: "Bollywood",
  kdrama: "K-drama",
  webseries: "Web series",
};

const category = z.enum(Object.keys(CATEGORY_NAMES), "Choose a category.");
const status = z.enum(["draft", "published"], "The status is draft or published.");

export const articleInput = z.object({
  title: plainText("The headline", LIMITS.articleTitle),
  body: richText("The article", LIMITS.articleBody),
  category,
  coverId: mediaId.nullish(),
  entityIds: listInput(
    id,
    LIMITS.articleTags,
    `An article can have at most ${LIMITS.articleTags.max} tags.`,
  ).default([]),
  status,
});

export const articlesQuery = cursorQuery.extend({
  category: category.optional(),
  entityId: id.optional(),
});

export const articleCard = cardOf(z.literal("article"), {
  category,
  status,
  picture: picture.nullable(),
  readingMinutes: count,
  publishedAt: timestamp.nullable(),
});

export const article = articleCard.extend({
  body: z.string(),
  cover: picture.nullable(),
  authorId: id,
  author,
  mediaIds: z.array(mediaId),
  entityIds: z.array(id),
  entities: z.array(entity),
});
