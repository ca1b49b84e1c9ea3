import { schemas } from "#contract";
import { setFollowing } from "#features/follows";
import { MEMBERS } from "../content/members.js";
import { FOUNDING } from "./ages.js";

async function followAll(tx, { members, entities }, { username, fanOf = [], follows = [] }) {
  const targets = [
    ...fanOf.map((name) => ({ targetType: "entity", targetId: entities.get(name).id })),
    ...fanOf.map((name) => ({ targetType: "forum", targetId: entities.get(name).forumId })),
    ...follows.map((name) => ({ targetType: "user", targetId: members.get(name).id })),
  ];
  for (const target of targets) {
    await setFollowing(tx, members.get(username), schemas.followParams.parse(target), true);
  }
}

export const followSteps = (world) =>
  MEMBERS.map((member) => ({ minutesAgo: FOUNDING, run: (tx) => followAll(tx, world, member) }));
