import fc from "fast-check";
import {
  countOf,
  dotted,
  formatCount,
  formatDate,
  formatMoment,
  timeAgo,
  toCalendarDate,
} from "./format";

const SEEDED = { seed: 26, numRuns: 300 };
const MONTHS = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");
const MINUTE = 60_000;
const NOW = new Date(2027, 0, 26, 12);

const moments = fc.date({
  min: new Date("1930-01-01"),
  max: new Date("2100-01-01"),
  noInvalidDate: true,
});
const counts = fc.oneof(fc.nat(20_000), fc.nat(2_000_000), fc.nat());
const holds = (...property) => fc.assert(fc.property(...property), SEEDED);

const valueOf = (text) =>
  Math.round(parseFloat(text.replaceAll(",", "")) * ({ K: 1e3, M: 1e6 }[text.at(-1)] ?? 1));

test.each([
  [-5, "just now"],
  [0.9, "just now"],
  [1, "1 min ago"],
  [59, "59 min ago"],
  [60, "1 h ago"],
  [24 * 60 - 1, "23 h ago"],
  [24 * 60, "yesterday"],
  [37 * 60, "2 days ago"],
  [6 * 24 * 60, "6 days ago"],
  [7 * 24 * 60, "19 Jan 2027"],
])("%d minutes before noon is %s", (minutes, words) => {
  expect(timeAgo(new Date(NOW - minutes * MINUTE).toISOString(), NOW)).toBe(words);
});

test.each([
  [0, "0"],
  [9999, "9,999"],
  [10_000, "10K"],
  [18_299, "18.2K"],
  [999_999, "999.9K"],
  [1_500_000, "1.5M"],
])("a count of %d is %s", (count, text) => {
  expect(formatCount(count)).toBe(text);
});

test("a moment is shown in the reader's time zone", () => {
  expect(formatMoment("2027-01-26T02:30:00.000Z")).toBe("25 Jan 2027, 9:30 pm");
});

test("only one of a thing is singular, and missing parts leave no dot", () => {
  expect(
    dotted(countOf(0, "like"), null, countOf(1, "vote"), "", countOf(2, "reply", "replies")),
  ).toBe("0 likes · 1 vote · 2 replies");
});

test("any calendar date is shown as the day that it names", () => {
  holds(moments, (moment) => {
    const date = moment.toISOString().slice(0, 10);
    const [year, month, day] = date.split("-").map(Number);
    expect(formatDate(date)).toBe(`${day} ${MONTHS[month - 1]} ${year}`);
  });
});

test("any moment is written as its local day", () => {
  holds(moments, (moment) => {
    const localDay = [moment.getFullYear(), moment.getMonth() + 1, moment.getDate()];
    expect(toCalendarDate(moment).split("-").map(Number)).toEqual(localDay);
  });
});

test("a count is never overstated, nor more than a tenth too low", () => {
  holds(counts, (count) => {
    const shown = valueOf(formatCount(count));
    expect(shown).toBeLessThanOrEqual(count);
    expect(shown).toBeGreaterThanOrEqual(count * 0.9);
  });
});
