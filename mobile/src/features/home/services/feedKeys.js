import { FED_BY_FOLLOWS } from "@features/follows";

export const feedKeys = {
  list: (source, filter) => [...FED_BY_FOLLOWS, source, filter],
};
