import { SPOILER_MARKER } from "#contract";
import { element, isSpoiler, isText, mapLeaves, toText } from "./tree.js";

export const cover = (node) => element("span", { class: "spoiler" }, [node]);

/**
 * Turns `[spoiler]…[/spoiler]` into spoiler spans. The markers may lie in different paragraphs, or be
 * partly bold, so they are looked for in the text as a whole. One left open covers all that follows.
 */
export function coverSpoilers(nodes) {
  let allText = "";
  mapLeaves(nodes, (leaf) => (allText += isText(leaf) ? leaf : " "));
  const markers = [...allText.matchAll(SPOILER_MARKER)];
  if (markers.length === 0) return nodes;

  const isMarker = new Uint8Array(allText.length);
  const isCovered = new Uint8Array(allText.length);
  let depth = 0;
  markers.forEach(({ 0: marker, 1: slash, index }, place) => {
    depth = Math.max(0, depth + (slash ? -1 : 1));
    isMarker.fill(1, index, index + marker.length);
    if (depth > 0) isCovered.fill(1, index, markers[place + 1]?.index);
  });

  let offset = 0;
  return mapLeaves(nodes, (leaf) => {
    const start = offset;
    offset += isText(leaf) ? leaf.length : 1;
    if (!isText(leaf)) return isCovered[start] ? cover(leaf) : leaf;

    const runs = [];
    for (let at = start; at < offset; at += 1) {
      if (isMarker[at]) continue;
      if (runs.at(-1)?.covered !== isCovered[at]) runs.push({ covered: isCovered[at], text: "" });
      runs.at(-1).text += allText[at];
    }
    return runs.map(({ covered, text }) => (covered && text.trim() ? cover(text) : text));
  });
}

/** What may be shown outside the thread: each spoiler becomes `standIn`. */
export const withoutSpoilers = (nodes, standIn) =>
  nodes.map((node) => {
    if (isText(node)) return node;
    return isSpoiler(node)
      ? standIn
      : { ...node, children: withoutSpoilers(node.children, standIn) };
  });

/** The text for previews. Neighbouring spoilers show as one. */
export const previewText = (nodes) =>
  toText(withoutSpoilers(nodes, "\0")).replace(/\0(\s*\0)*/g, "[spoiler]");
