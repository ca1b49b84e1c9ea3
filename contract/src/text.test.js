import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { describeWait, LIMITS, measureRichText, schemas, visibleLength } from "./index.js";

const SEEDED = { seed: 26, numRuns: 200 };
const problemOf = (schema, value) => schema.safeParse(value).error?.issues[0].message;
const { title, body } = schemas.topicInput.shape;

test("limits count the code points of visible text", () => {
  assert.equal(problemOf(title, "क".repeat(150)), undefined);
  assert.match(problemOf(title, "क".repeat(151)), /at most 150/);
  assert.equal(problemOf(title, "धुरंधर"), undefined);
  assert.equal(problemOf(title, "🎬".repeat(150)), undefined);
  assert.equal(problemOf(body, `<p>${"&amp;".repeat(20_000)}</p>`), undefined);
  assert.match(problemOf(body, `<p>${"क".repeat(20_001)}</p>`), /at most 20,000/);
});

test("a name that draws nothing is empty, and padding does not stretch a limit", () => {
  assert.match(problemOf(schemas.entityInput.shape.name, "\u3164".repeat(3)), /can't be empty/);
  assert.match(problemOf(title, `Hello${"\u200D".repeat(5000)}`), /at most 150/);
});

test("plain text keeps its markup characters, and loses only controls and extra spaces", () => {
  assert.equal(title.parse("<b>Tom & Jerry</b> 2 < 3"), "<b>Tom & Jerry</b> 2 < 3");
  assert.equal(title.parse(" Tom\0 \u202Eand\n\tJerry\uD800 "), "Tom and Jerry");
});

test("a body of spaces, empty paragraphs or invisible characters is refused", () => {
  const blanks = [
    "   ",
    "<p></p><p><br></p>",
    "<p>&nbsp;\u200B\u3164\u2800</p>",
    "<script>x</script>",
    "[spoiler][/spoiler]",
  ];
  for (const blank of blanks) assert.match(problemOf(body, blank), /can't be empty/, blank);
});

test("invisible characters never change a length", () => {
  const letter = fc.constantFrom("a", "क", "ि", "한", "🎬");
  const filler = fc.constantFrom("", "\u200B", "\u200D", "\uFE0F", "\u3164", "\0", "\u202E");
  fc.assert(
    fc.property(fc.array(fc.tuple(letter, filler)), (pairs) => {
      assert.equal(visibleLength(pairs.flat().join("")), pairs.length);
    }),
    SEEDED,
  );
});

test("text is as long inside markup as outside it", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) => {
      const escaped = text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
      assert.equal(measureRichText(`<p><em>${escaped}</em></p>`).length, visibleLength(text));
    }),
    SEEDED,
  );
});

test("markup that is too deep or too busy is refused", () => {
  assert.match(problemOf(body, `${"<b>".repeat(300_000)}x`), /too much formatting/);
  assert.match(problemOf(body, `x${"</p>".repeat(200_000)}`), /too much formatting/);
  assert.match(problemOf(body, '<img src="x">'.repeat(31)), /at most 30 pictures/);
});

test("a huge list is refused without reading all of it", () => {
  const { error } = schemas.voteInput.safeParse({ optionIds: Array(400_000).fill(0) });
  assert.ok(error.issues.length <= LIMITS.pollOptions.max + 2);
});

test("a poll has 2 to 10 different options", () => {
  const labels = (length) => Array.from({ length }, (_, place) => `Option ${place}`);
  const problem = (options) => problemOf(schemas.pollInput, { options });
  assert.equal(problem(labels(10)), undefined);
  for (const length of [1, 11, 50]) assert.match(problem(labels(length)), /2 to 10/);
  assert.match(problem(["Mira", " mira"]), /same thing/);
  assert.match(problem(["Mira", 7]), /required/);
});

test("moments become UTC, and impossible dates are refused", () => {
  assert.equal(schemas.momentInput.parse("2027-01-26T20:00:00+05:30"), "2027-01-26T14:30:00.000Z");
  assert.match(problemOf(schemas.momentInput, "0000-01-01T00:00:00+05:30"), /out of range/);
  assert.match(problemOf(schemas.calendarDate, "2027-02-29"), /Give a date/);
});

test("a wait is rounded up", () => {
  assert.deepEqual([1, 90, 91, 5401].map(describeWait), [
    "1 second",
    "90 seconds",
    "2 minutes",
    "2 hours",
  ]);
});
