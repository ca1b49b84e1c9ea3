import { LIMITS, paths } from "#contract";
import { invalid } from "../errors.js";
import { element, isText, mapLeaves } from "./tree.js";

// Not after a letter, as in pr@ira.in, nor after a slash, as in an address like example.com/@ira.
const MENTION = new RegExp(
  `(?<![\\p{L}\\p{M}\\p{N}_@/])@(\\w{${LIMITS.username.min},${LIMITS.username.max}})(?![\\w@])`,
  "gu",
);

// Words in a quotation are someone else's, and words in a link already lead somewhere.
const canMention = (leaf, ancestors) =>
  isText(leaf) && !ancestors.some(({ tag }) => tag === "a" || tag === "blockquote");

/** Links each @name that `findMembers` knows to its member. Returns `{ nodes, mentioned }`. */
export async function linkMentions(nodes, findMembers) {
  const names = new Set();
  mapLeaves(nodes, (leaf, ancestors) => {
    if (findMembers && canMention(leaf, ancestors)) {
      for (const [, name] of leaf.matchAll(MENTION)) names.add(name.toLowerCase());
    }
    return [];
  });
  if (names.size === 0) return { nodes, mentioned: [] };
  if (names.size > LIMITS.postMentions.max) {
    throw invalid(`A post can mention at most ${LIMITS.postMentions.max} people.`, "body");
  }

  const mentioned = await findMembers([...names]);
  function link(name) {
    const member = mentioned.find(({ username }) => username.toLowerCase() === name.toLowerCase());
    return member
      ? element("a", { href: paths.member(member.id), class: "mention" }, [`@${name}`])
      : `@${name}`;
  }
  // Splitting on a pattern with one group leaves the names at the odd places.
  const linked = mapLeaves(nodes, (leaf, ancestors) =>
    canMention(leaf, ancestors)
      ? leaf.split(MENTION).map((piece, place) => (place % 2 ? link(piece) : piece))
      : leaf,
  );
  return { nodes: linked, mentioned };
}
