import { cover } from "./spoilers.js";
import { isSpoiler, isText, mapLeaves } from "./tree.js";

const LINE_TAGS = ["p", "h2", "h3"];
const LIST_TAGS = ["ul", "ol"];
const BLOCK_TAGS = [...LINE_TAGS, ...LIST_TAGS, "li", "blockquote", "figure", "figcaption"];

const holdsBlock = (node) =>
  !isText(node) && (BLOCK_TAGS.includes(node.tag) || node.children.some(holdsBlock));

/** A line cannot hold a block, so it ends before each one and starts again after it. */
function splitAroundBlocks(line) {
  const pieces = [];
  let current = null;
  for (const child of line.children) {
    if (holdsBlock(child)) {
      pieces.push(child);
      current = null;
    } else if (current) {
      current.children.push(child);
    } else {
      current = { ...line, children: [child] };
      pieces.push(current);
    }
  }
  return pieces;
}

const coverEachLeaf = (nodes) =>
  mapLeaves(nodes, (leaf, ancestors) => (ancestors.some(isSpoiler) ? leaf : cover(leaf)));

/**
 * Rearranges what HTML parsers would each repair in their own way. A parser that ends a paragraph
 * early also ends the spoiler in it, and shows the rest.
 */
export const mendNesting = (nodes, parentTag) =>
  nodes.flatMap((node) => {
    if (isText(node)) return node;
    const tag = node.tag === "li" && !LIST_TAGS.includes(parentTag) ? "p" : node.tag;
    const mended = { ...node, tag, children: mendNesting(node.children, tag) };
    if (!mended.children.some(holdsBlock)) return mended;
    if (isSpoiler(mended)) return coverEachLeaf(mended.children);
    return LINE_TAGS.includes(tag) ? splitAroundBlocks(mended) : mended;
  });
