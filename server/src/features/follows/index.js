import { followingMark, forgetFollows } from "./follows.js";
import { routes } from "./routes.js";

export const follows = { routes, marks: [followingMark], forgetUser: forgetFollows };

export { setFollowing } from "./follows.js";
