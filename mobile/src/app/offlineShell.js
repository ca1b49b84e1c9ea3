/** An installed app is already on the phone. Only the browser's twin has work to do. */
export function keepShellOffline() {}
