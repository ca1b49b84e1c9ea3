import { z } from "zod";
import { LIMITS } from "../limits.js";
import { plainText } from "../text.js";
import { calendarDate, cardOf, count, cursorQuery, id, listInput } from "./common.js";
import { mediaId } from "./media.js";

export const ENTITY_TYPES = ["show", "celebrity", "channel", "movie"];

const entityType = z.enum(ENTITY_TYPES, "Choose show, celebrity, channel or movie.");

export const entityInput = z.object({
  type: entityType,
  name: plainText("The name", LIMITS.entityName),
  aliases: listInput(
    plainText("Another name", LIMITS.entityName),
    LIMITS.entityAliases,
    `Give at most ${LIMITS.entityAliases.max} other names.`,
  ).default([]),
  releaseDate: calendarDate.nullish(),
  imageId: mediaId.nullish(),
});

export const entitiesQuery = cursorQuery.extend({
  type: entityType.optional(),
  q: plainText("The search", LIMITS.searchText).optional(),
});

export const entity = cardOf(entityType, {
  name: z.string(),
  aliases: z.array(z.string()),
  imageUrl: z.string().nullable(),
  releaseDate: calendarDate.nullable(),
  forumId: id,
  followerCount: count,
});
