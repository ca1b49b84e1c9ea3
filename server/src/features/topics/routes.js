import { schemas } from "#contract";
import { createOnce } from "#platform/createOnce.js";
import { switchRoutes } from "#platform/http/routes.js";
import { markItem, markList } from "#platform/marks.js";
import { setLiked } from "./likes.js";
import { castVote, loadPoll } from "./polls.js";
import { addPost, startTopic } from "./posting.js";
import { loadPost, loadThreadPage } from "./thread.js";
import { listTopics, loadTopic } from "./topicCards.js";

export const routes = [
  {
    route: "GET /forums/:id/topics",
    summary: "A forum's topics: pinned first, then by last activity",
    access: "anyone",
    params: schemas.idParams,
    query: schemas.cursorQuery,
    answer: schemas.listOf(schemas.topicCard),
    handle: async (site, { viewer, params, query }) =>
      markList(site, viewer, await listTopics(site, params.id, query.cursor)),
  },
  {
    route: "POST /forums/:id/topics",
    summary: "Start a topic",
    access: "member",
    params: schemas.idParams,
    body: schemas.topicInput,
    status: 201,
    answer: schemas.topic,
    async handle(site, request) {
      const { viewer, params, body } = request;
      const id = await createOnce(site, request, (tx) => startTopic(tx, viewer, params.id, body));
      return loadTopic(site, id, viewer);
    },
  },
  {
    route: "GET /topics/:id",
    summary: "One topic, with its poll",
    access: "anyone",
    params: schemas.idParams,
    answer: schemas.topic,
    handle: async (site, { viewer, params }) =>
      markItem(site, viewer, await loadTopic(site, params.id, viewer)),
  },
  {
    route: "GET /topics/:id/posts",
    summary: "A page of a thread, by its number or by a post in it",
    access: "anyone",
    params: schemas.idParams,
    query: schemas.postsQuery,
    answer: schemas.postsPage,
    handle: async (site, { viewer, params, query }) =>
      markList(site, viewer, await loadThreadPage(site, params.id, query)),
  },
  {
    route: "POST /topics/:id/posts",
    summary: "Reply",
    access: "member",
    params: schemas.idParams,
    body: schemas.replyInput,
    status: 201,
    answer: schemas.post,
    async handle(site, request) {
      const { viewer, params, body } = request;
      return loadPost(
        site,
        await createOnce(site, request, (tx) => addPost(tx, viewer, params.id, body)),
      );
    },
  },
  {
    route: "POST /polls/:id/votes",
    summary: "Vote, once",
    access: "member",
    params: schemas.idParams,
    body: schemas.voteInput,
    status: 201,
    answer: schemas.poll,
    async handle(site, request) {
      const { viewer, params, body } = request;
      const id = await createOnce(site, request, (tx) => castVote(tx, viewer, params.id, body));
      return loadPoll(site, id, viewer);
    },
  },
  ...switchRoutes({
    path: "/posts/:id/like",
    summaries: ["Like a post", "Take a like back"],
    access: "member",
    params: schemas.idParams,
    set: (tx, { viewer, params }, isOn) => setLiked(tx, viewer, params.id, isOn),
  }),
];
