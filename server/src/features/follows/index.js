import { followingMark } from "./follows.js";
import { routes } from "./routes.js";

export const follows = { routes, marks: [followingMark] };

export { setFollowing } from "./follows.js";
