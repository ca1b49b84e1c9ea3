import { likedMark } from "./likes.js";
import { routes } from "./routes.js";
import { postType } from "./thread.js";
import { topicType } from "./topicCards.js";

export const topics = { routes, itemTypes: [topicType, postType], marks: [likedMark] };

export { setLiked } from "./likes.js";
export { castVote } from "./polls.js";
export { addPost, startTopic } from "./posting.js";
export { loadTopic } from "./topicCards.js";
export { setPostHidden, setTopicFlag } from "./topicState.js";
