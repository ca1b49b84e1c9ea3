const MINUTES_IN = { min: 1, h: 60, d: 24 * 60 };

/** Content files give times as spans such as "25 min", "4 h" and "3 d". */
export function minutesIn(span) {
  const [amount, unit] = span.split(" ");
  return Number(amount) * MINUTES_IN[unit];
}

/** How long ago the members joined and the catalogue was made: before all else. */
export const FOUNDING = minutesIn("400 d");
