import { forgetBlocks } from "./blocks.js";
import { routes } from "./routes.js";

export const blocks = { routes, forgetUser: forgetBlocks };
