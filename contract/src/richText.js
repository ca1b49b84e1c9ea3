import { Parser } from "htmlparser2";
import { z } from "zod";
import { LIMITS } from "./limits.js";
import { lengthProblem, visibleLength } from "./text.js";

/** Elements whose content is dropped with them. */
export const UNSHOWN_TAGS = ["script", "style", "textarea", "option", "title", "iframe", "xmp"];

export const SPOILER_MARKER = /\[(\/?)spoiler\]/gi;

const MEDIA_TAGS = ["img", "video"];
const LINE_TAGS = ["p", "br", "div", "li", "blockquote", "h2", "h3", "figcaption"];

/**
 * Counts what a reader would see in some HTML: `{ length, mediaCount, isTooComplex }`.
 * It stops at the nesting and tag limits, so hostile markup costs no more than a long post.
 */
export function measureRichText(html) {
  const open = [];
  let text = "";
  let tagCount = 0;
  let mediaCount = 0;
  let isTooComplex = false;

  const parser = new Parser({
    onopentagname(name) {
      open.push(name);
      tagCount += 1;
      if (MEDIA_TAGS.includes(name)) mediaCount += 1;
      if (LINE_TAGS.includes(name)) text += " ";
      if (open.length > LIMITS.richTextNesting.max || tagCount > LIMITS.richTextTags.max) {
        isTooComplex = true;
        parser.pause();
      }
    },
    onclosetag: () => open.pop(),
    ontext(piece) {
      if (!open.some((name) => UNSHOWN_TAGS.includes(name))) text += piece;
    },
  });
  parser.end(html);

  return { length: visibleLength(text.replace(SPOILER_MARKER, "")), mediaCount, isTooComplex };
}

/** Why some HTML cannot be accepted, as a sentence about `label`, or null. A picture alone is enough. */
export function richTextProblem(label, html, limit) {
  const { length, mediaCount, isTooComplex } = measureRichText(html);
  if (isTooComplex) return `${label} has too much formatting. Paste it as plain text.`;
  if (mediaCount > LIMITS.richTextMedia.max) {
    return `${label} can have at most ${LIMITS.richTextMedia.max} pictures and videos.`;
  }
  return lengthProblem(label, length || mediaCount, limit);
}

export const richText = (label, limit) =>
  z.string(`${label} is required.`).superRefine((html, context) => {
    const problem = richTextProblem(label, html, limit);
    if (problem) context.addIssue(problem);
  });
