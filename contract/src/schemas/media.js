import { z } from "zod";
import { PICTURE_SIZES } from "../limits.js";
import { MEDIA_ID_PATTERN } from "../paths.js";
import { picture } from "./common.js";

export const mediaId = z.string().regex(MEDIA_ID_PATTERN, "That is not one of our uploads.");

export const mediaParams = z.object({
  id: mediaId,
  variant: z.enum([...Object.keys(PICTURE_SIZES), "video"]),
});

export const upload = picture.extend({
  id: mediaId,
  kind: z.enum(["photo", "video"]),
  durationSec: z.int().nullable(),
});
