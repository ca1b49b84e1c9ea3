// Text around the caret, in the positions of a ProseMirror document, which both editors are.

const PARTIAL_MENTION = /(?<![\p{L}\p{M}\p{N}_@/])@(\w*)$/u;

// A container's two edges each take a position. A picture or a line break takes one.
function flatten({ type, text, content }) {
  if (text) return text;
  if (type === "image" || type === "hardBreak") return "\n";
  return `\n${(content ?? []).map(flatten).join("")}\n`;
}

/** The letters of the @name that is being typed at the caret ("" just after the @), or null. */
export function mentionBeingTyped(doc, { from, to }) {
  if (!doc || from !== to) return null;
  const before = doc.content
    .map(flatten)
    .join("")
    .slice(Math.max(0, from - 30), from);
  return PARTIAL_MENTION.exec(before)?.[1] ?? null;
}

/** An edit is `{ replacements: [{ from, to, text }], caret }`, with later positions first. */
export function completeMention({ from }, typed, username) {
  const start = from - typed.length;
  return {
    replacements: [{ from: start, to: from, text: `${username} ` }],
    caret: start + username.length + 1,
  };
}

/** Puts spoiler markers around the selection. With nothing selected, the caret ends between them. */
export function wrapInSpoiler({ from, to }) {
  const [opening, closing] = ["[spoiler]", "[/spoiler]"];
  return {
    replacements: [
      { from: to, to, text: closing },
      { from, to: from, text: opening },
    ],
    caret: to + opening.length + (from === to ? 0 : closing.length),
  };
}
