import { setPostHidden, setTopicFlag } from "#features/topics";

const ACTIONS = {
  hidden: { itemType: "post", names: ["hide", "restore"], apply: setPostHidden },
  locked: {
    itemType: "topic",
    names: ["lock", "unlock"],
    apply: (tx, id, isOn) => setTopicFlag(tx, id, "locked", isOn),
  },
  pinned: {
    itemType: "topic",
    names: ["pin", "unpin"],
    apply: (tx, id, isOn) => setTopicFlag(tx, id, "pinned", isOn),
  },
};

/** Turns `state` (hidden, locked or pinned) on or off for an item, and logs who did it and why. */
export async function moderate(tx, moderator, { state, id, isOn, reason }) {
  const { itemType, names, apply } = ACTIONS[state];
  if (!(await apply(tx, id, isOn))) return;

  const action = names[isOn ? 0 : 1];
  await tx.db
    .insertInto("moderationLog")
    .values({
      moderatorId: moderator.id,
      action,
      itemType,
      itemId: id,
      reason,
      createdAt: tx.clock.now(),
    })
    .execute();
}
