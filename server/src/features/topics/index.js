import { inspectPost, inspectTopic } from "./inspection.js";
import { likedMark } from "./likes.js";
import { memberRoutes } from "./memberRoutes.js";
import { loadPostCards } from "./postCards.js";
import { routes } from "./routes.js";
import { loadTopicCards } from "./topicCards.js";
import { listBusiest } from "./topicLists.js";

export const topics = {
  routes: [...routes, ...memberRoutes],
  itemTypes: [
    {
      type: "topic",
      loadCards: loadTopicCards,
      inspect: inspectTopic,
      highlights: { filters: ["forums", "people"], list: listBusiest },
    },
    { type: "post", loadCards: loadPostCards, inspect: inspectPost },
  ],
  marks: [likedMark],
};

export { editPost } from "./editing.js";
export { holdPostsSince, loadPostContext, loadRecentPostsBy } from "./inspection.js";
export { setLiked } from "./likes.js";
export { castVote } from "./polls.js";
export { addPost, startTopic } from "./posting.js";
export { loadTopic } from "./topicCards.js";
export { changeTopic, moveTopic, setPostHidden, setTopicHidden } from "./topicState.js";
