export { default as DirectoryScreen } from "./screens/Directory/DirectoryScreen";
export { default as ForumScreen } from "./screens/Forum/ForumScreen";
export { forumKeys } from "./services/forumKeys";
