import { sql } from "kysely";
import { MESSAGES } from "#contract";
import { isAnyOf, keepExisting, plus } from "#platform/database/sql.js";
import { found, invalid, Refusal } from "#platform/errors.js";

const isPast = (site, moment) => Boolean(moment) && moment <= site.clock.now();

export async function createPoll(tx, topicId, { options, multi, closesAt }) {
  if (isPast(tx, closesAt))
    throw invalid("Choose a closing date that is still to come.", "poll.closesAt");
  const poll = await tx.db
    .insertInto("polls")
    .values({ topicId, multi, closesAt })
    .returning("id")
    .executeTakeFirst();
  await tx.db
    .insertInto("pollOptions")
    .values(options.map((label) => ({ pollId: poll.id, label })))
    .execute();
}

export async function loadPoll(site, id, viewer) {
  const options = sql`(
    select json_agg(json_build_object('id', id::text, 'label', label, 'votes', votes) order by id)
    from poll_options where poll_id = polls.id)`;
  const myOptionIds = sql`coalesce(
    (select option_ids from votes where poll_id = polls.id and user_id = ${viewer?.id ?? null}), '{}')`;

  const poll = await site.db
    .selectFrom("polls")
    .select([
      "id",
      "multi",
      "closesAt",
      "voterCount",
      options.as("options"),
      myOptionIds.as("myOptionIds"),
    ])
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  return { ...poll, closed: isPast(site, poll.closesAt) };
}

/** Counts a voter. The row stays locked, so votes change a poll's options one at a time. */
async function countVoter(tx, pollId) {
  const poll = await tx.db
    .updateTable("polls")
    .set({ voterCount: plus("voterCount", 1) })
    .where("id", "=", pollId)
    .returning([
      "multi",
      "closesAt",
      sql`(select locked or hidden from topics where id = topic_id)`.as("locked"),
    ])
    .executeTakeFirst();
  if (found(poll, "poll").locked) throw new Refusal("topic_locked", MESSAGES.topicLocked);
  if (isPast(tx, poll.closesAt)) throw new Refusal("poll_closed", MESSAGES.pollClosed);
  return poll;
}

/** Returns the poll's id. */
export async function castVote(tx, voter, pollId, { optionIds: chosen }) {
  const optionIds = [...new Set(chosen)];
  const poll = await countVoter(tx, pollId);
  if (!poll.multi && optionIds.length > 1) throw invalid("Choose just one option.", "optionIds");

  const vote = await tx.db
    .insertInto("votes")
    .values({ pollId, userId: voter.id, optionIds })
    .onConflict(keepExisting)
    .returning("pollId")
    .executeTakeFirst();
  if (!vote) throw new Refusal("already_voted", MESSAGES.alreadyVoted);

  const counted = await tx.db
    .updateTable("pollOptions")
    .set({ votes: plus("votes", 1) })
    .where("pollId", "=", pollId)
    .where(isAnyOf("id", optionIds))
    .returning("id")
    .execute();
  if (counted.length < optionIds.length)
    throw invalid("That option is not in this poll.", "optionIds");
  return pollId;
}
