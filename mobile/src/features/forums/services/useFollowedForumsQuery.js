import { usePagedQuery } from "@shared/hooks/usePagedQuery";
import { forumKeys } from "./forumKeys";
import { fetchFollowedForums } from "./forumRequests";

export const useFollowedForumsQuery = ({ enabled }) =>
  usePagedQuery({ queryKey: forumKeys.followed, fetchPage: fetchFollowedForums, enabled });
