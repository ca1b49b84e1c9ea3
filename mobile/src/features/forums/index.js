export { default as DirectoryScreen } from "./screens/Directory/DirectoryScreen";
export { default as ForumScreen } from "./screens/Forum/ForumScreen";
export { default as MoveTopicScreen } from "./screens/MoveTopic/MoveTopicScreen";
export { forumKeys } from "./services/forumKeys";
