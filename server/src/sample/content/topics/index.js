import { DEHLEEZ } from "./dehleez.js";
import { EPISODE_THREAD } from "./episodeThread.js";
import { FILMS } from "./films.js";
import { STREAMING } from "./streaming.js";
import { TELEVISION } from "./television.js";

/**
 * A topic began `age` ago, and its replies run until `quietFor` ago. `state` is "pinned" or "locked".
 * A poll's `votes` map each option to its count, and it closes `openFor` after the topic began.
 *
 * A reply is a line such as "kabir_k > tara +4: Sahi baat.", in which kabir_k quotes tara's latest post
 * and gets four likes. As { line, ... } it can also be `hiddenFor` a reason, be edited from a
 * `firstDraft`, or have open `reports`, which map each reporter to a reason.
 */
export const TOPICS = [EPISODE_THREAD, ...DEHLEEZ, ...TELEVISION, ...FILMS, ...STREAMING];
