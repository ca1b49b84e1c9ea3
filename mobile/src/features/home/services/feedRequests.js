import { http } from "@shared/libs/http";

/** `source` is "feed" for a member, and "highlights" for a guest. */
export const fetchHome = (source, { signal, ...params }) =>
  http.get(`/${source}`, { params, signal });
