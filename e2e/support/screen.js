const byRole = (role) => (scope, name) => scope.getByRole(role, { name, exact: true });

export const button = byRole("button");
export const field = byRole("textbox");
export const radio = byRole("radio");
export const tab = byRole("tab");

/** Screens further down the stack stay in the page, so only what shows counts. */
export const text = (scope, words) => scope.getByText(words).filter({ visible: true });

export const post = (page, position) =>
  page.getByRole("article", { name: new RegExp(`^Post ${position}(,|$)`) });

export const highlightedPost = (page) => page.getByRole("article", { name: /highlighted$/ });

export async function chooseFile(page, buttonName, file) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, buttonName).click();
  await (await chooser).setFiles(file);
}
