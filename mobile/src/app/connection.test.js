import { MESSAGES } from "@charcha/contract";
import { waitFor } from "@testing-library/react-native";
import {
  device,
  find,
  goOffline,
  launch,
  pullToRefresh,
  restart,
  scrollTo,
  see,
  seeGone,
  standIn,
  tap,
  withShortTimeout,
} from "../../testing";

test("a list that fails says so, and Retry loads it", async () => {
  const { title } = await standIn.article();
  await standIn.fail("GET /articles", 500);
  await launch({ at: "/news" });
  await see("We couldn't load this");

  await standIn.heal();
  await tap("Retry");

  expect(await see(title)).toBeVisible();
});

test("with Wi-Fi up and the server silent, the banner shows until it answers again", async () => {
  const { title } = await standIn.article();
  await launch({ at: "/news" });
  await see(title);

  await standIn.fail("*", "timeout");
  await withShortTimeout(async () => {
    await pullToRefresh();
    await see(MESSAGES.offlineBanner);
  });
  expect(await see(title)).toBeVisible();

  await standIn.release();
  await seeGone(MESSAGES.offlineBanner);
});

test("after an offline restart, the feed's last 50 items and a read article are there", async () => {
  const [show, member] = [await standIn.entity(), await standIn.person()];
  await standIn.call(member, `PUT /follows/entity/${show.id}`);
  for (let age = 50; age >= 1; age -= 1)
    await standIn.article({
      title: `Item ${age}.`,
      body: `<p>Words ${age}</p>`,
      entityIds: [show.id],
    });
  await launch({ as: member });
  await tap(/Item 1\./, "link");
  await see("Words 1");
  await tap("Back");
  await scrollTo("Item 50.", 50);
  await waitFor(() => expect(device.storage.get("charcha.cache")).toContain("Item 50."));

  await goOffline();
  await restart();

  await see(MESSAGES.offlineBanner);
  await tap(/Item 1\./, "link");
  expect(await see("Words 1")).toBeVisible();
  await tap("Back");
  await tap(/Item 2\./, "link");
  await find("heading", "Item 2.");
  expect(await see("This isn't on your device yet")).toBeVisible();
  await tap("Back");
  await scrollTo("Item 50.", 50);
});
