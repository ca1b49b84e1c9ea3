import { z } from "zod";

// Tabs and line breaks are left for the white-space rule. Direction overrides can disguise text.
const UNSTORABLE = /[^\P{Cc}\t\n\r]|\p{Cs}|[\u202A-\u202E\u2066-\u2069]/gu;

// The Hangul fillers and the blank Braille cell are letters and symbols to Unicode, but draw nothing.
const INVISIBLE = /\p{Default_Ignorable_Code_Point}|\u2800/gu;

export const dropControlCharacters = (text) => text.replace(UNSTORABLE, "");

export const collapseSpaces = (text) => text.replace(/\s+/g, " ").trim();

/** The length that limits apply to: code points, without those that draw nothing. */
export const visibleLength = (text) =>
  [...collapseSpaces(dropControlCharacters(text).replace(INVISIBLE, ""))].length;

/** Why `length` is outside `limit`, as a sentence about `label`, or null when it fits. */
export function lengthProblem(label, length, { min = 0, max }) {
  if (length === 0 && min > 0) return `${label} can't be empty.`;
  if (length < min) return `${label} needs at least ${min} characters.`;
  if (length > max) return `${label} can have at most ${max.toLocaleString("en-IN")} characters.`;
  return null;
}

// Joiners and variation selectors are free, so a cap keeps a short-looking text short.
export const STORED_UNITS_PER_VISIBLE = 8;

/** A schema for one line of plain text, which is stored and shown exactly as typed. */
export const plainText = (label, limit) =>
  z
    .string(`${label} is required.`)
    .overwrite((text) => collapseSpaces(dropControlCharacters(text)))
    .superRefine((text, context) => {
      const isPadded = text.length > limit.max * STORED_UNITS_PER_VISIBLE;
      const problem = lengthProblem(label, isPadded ? Infinity : visibleLength(text), limit);
      if (problem) context.addIssue(problem);
    });
