import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";
import { device } from "./native/device";

const user = userEvent.setup();

export const find = (role, name) => screen.findByRole(role, { name });

/** Waits until the control is there and enabled, and presses it. */
export async function tap(name, role = "button") {
  await user.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Waits until the text is on the screen in front. */
export const see = async (text) => (await screen.findAllByText(text))[0];

export const seeGone = (text) => waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));

export async function fill(label, text) {
  await user.paste(await screen.findByLabelText(label), text);
}

/** Writes a paragraph in the rich text editor, in place of what it held. */
export async function write(label, text) {
  fireEvent(await screen.findByLabelText(label), "edit", `<p>${text}</p>`);
  await seeInDraft(text);
}

/** Waits until the editor's page has handed `text` over, and the app has stored it. */
export const seeInDraft = (text) =>
  waitFor(() => expect(device.storage.get("charcha.drafts")).toContain(text));

/** Opens the composer of the topic on screen, and writes in it. */
export async function writeReply(text) {
  await tap("Write a reply…");
  await write("Your reply", text);
}

/** Fills in the Sign-in screen, which must be open. */
export async function signIn({ email, password }) {
  await fill("Email", email);
  await fill("Password", password);
  await tap("Sign in");
}

const listInFront = () =>
  screen.UNSAFE_root.findAll(({ type, props }) => type === "RCTScrollView" && props.refreshControl)
    .filter((list) => !isHiddenFromAccessibility(list))
    .at(-1);

export const pullToRefresh = () => act(() => listInFront().props.refreshControl.props.onRefresh());

/** Scrolls the list in front until `text` shows, sweeping its first `rowCount` rows again as more load. */
export function scrollTo(text, rowCount) {
  const height = rowCount * 100;
  let y = 0;
  return waitFor(() => {
    if (screen.queryByText(text)) return;
    y = (y + 500) % height;
    fireEvent.scroll(listInFront(), {
      nativeEvent: {
        contentOffset: { x: 0, y },
        contentSize: { width: 390, height },
        layoutMeasurement: { width: 390, height: 900 },
      },
    });
    throw new Error(`"${text}" is not in the list`);
  });
}
