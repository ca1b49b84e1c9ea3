import {
  createNavigationContainerRef,
  getStateFromPath,
  StackActions,
} from "@react-navigation/native";

export const navigator = createNavigationContainerRef();

let linkConfig = null;
let openedCard = null;

/** The app hands over its table of paths, so that shared code can open any `targetPath`. */
export function learnPaths(config) {
  linkConfig = config;
}

export function openScreen(name, params) {
  navigator.dispatch(StackActions.push(name, params));
}

export function openPath(path) {
  const { name, params } = getStateFromPath(path, linkConfig).routes.at(-1);
  openScreen(name, params);
}

/** Opens a card's screen, which can draw its heading from the card while the rest loads. */
export function openCard(card) {
  openedCard = card;
  openPath(card.targetPath);
}

export const previewOf = (path) => (openedCard?.targetPath === path ? openedCard : undefined);

export function forgetPreview() {
  openedCard = null;
}

export const openTab = (screen) => navigator.navigate("Tabs", { screen }, { pop: true });
