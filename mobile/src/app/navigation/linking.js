import { createURL } from "expo-linking";
import { learnPaths } from "@shared/libs/navigation";
import { SERVER_ORIGIN } from "@shared/libs/serverOrigin";
import { SCREENS, TABS } from "./screens";

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

const config = {
  // A screen opened by a link has the tabs beneath it, so Back always leads somewhere.
  initialRouteName: "Tabs",
  screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(SCREENS) },
};
learnPaths(config);

export const linking = { prefixes: [createURL("/"), SERVER_ORIGIN], config };
