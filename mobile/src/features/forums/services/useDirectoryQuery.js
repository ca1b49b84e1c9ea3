import { usePagedQuery } from "@shared/hooks/usePagedQuery";
import { forumKeys } from "./forumKeys";
import { fetchForums } from "./forumRequests";

export const useDirectoryQuery = (filters) =>
  usePagedQuery({
    queryKey: forumKeys.directory(filters),
    fetchPage: (page) => fetchForums({ ...page, ...filters }),
    meta: { isNeverKept: Boolean(filters.q) },
  });
