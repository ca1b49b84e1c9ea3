import { fileURLToPath } from "node:url";
import { plainPicture } from "#testing/community.js";
import { button, chooseFile, field, radio, tab } from "./support/screen.js";
import { expect, test } from "./support/test.js";

const CLIP = fileURLToPath(new URL("../server/src/sample/clips/train.mp4", import.meta.url));

test("an editor publishes a photo and a video that plays", async ({ community, openApp }) => {
  const buffer = await plainPicture(640, 360).png().toBuffer();
  const desk = await openApp("/news", { as: await community.person({ role: "editor" }) });
  await button(desk, "Write an article").click();
  await field(desk, "Headline").fill("First look at the finale");
  const story = field(desk, "Article");
  await story.fill("The teaser is out.");
  await chooseFile(desk, "Add a picture", { name: "still.png", mimeType: "image/png", buffer });
  await expect(story.locator("img[src]")).toHaveCount(1);
  await chooseFile(desk, "Add a video", CLIP);
  await expect(story.locator("img[src]")).toHaveCount(2);
  await tab(desk, "Details").click();
  await radio(desk, "Bollywood").click();
  await button(desk, "Publish").click();
  await expect(desk).toHaveURL(/\/article\/./);

  const page = await openApp(desk.url());
  await expect(page.getByRole("heading", { name: "First look at the finale" })).toBeVisible();
  await expect(page.locator("img[src*='/media/']").last()).not.toHaveJSProperty("naturalWidth", 0);
  await button(page, "Play video").click();
  await expect
    .poll(() => page.locator("video").evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
});
