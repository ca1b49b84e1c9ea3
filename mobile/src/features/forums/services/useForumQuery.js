import { paths } from "@charcha/contract";
import { useQuery } from "@tanstack/react-query";
import { previewOf } from "@shared/libs/navigation";
import { forumKeys } from "./forumKeys";
import { fetchForum } from "./forumRequests";

export const useForumQuery = (id) =>
  useQuery({
    queryKey: forumKeys.forum(id),
    queryFn: ({ signal }) => fetchForum(id, signal),
    placeholderData: previewOf(paths.forum(id)),
    // Its count of topics changes when the member starts one.
    staleTime: 0,
  });
