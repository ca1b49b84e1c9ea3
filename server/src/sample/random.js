import { createHash } from "node:crypto";

/** Dice that fall the same way for the same seed, so that every sample site looks alike. */
export function diceFor(seed) {
  let throws = 0;
  const fraction = () =>
    createHash("sha1")
      .update(`${seed}:${(throws += 1)}`)
      .digest()
      .readUInt32BE() /
    2 ** 32;

  return {
    between: (low, high) => low + fraction() * (high - low),
    shuffled: (items) =>
      items
        .map((item) => ({ item, place: fraction() }))
        .sort((one, other) => one.place - other.place)
        .map(({ item }) => item),
  };
}
