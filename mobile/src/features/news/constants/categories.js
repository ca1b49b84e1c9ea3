import { CATEGORY_NAMES } from "@charcha/contract";

export const CATEGORY_OPTIONS = Object.entries(CATEGORY_NAMES).map(([value, title]) => ({
  value,
  title,
}));
