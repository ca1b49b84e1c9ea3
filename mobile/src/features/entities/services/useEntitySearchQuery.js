import { useQuery } from "@tanstack/react-query";
import { entityKeys } from "./entityKeys";
import { searchEntities } from "./entityRequests";

export const useEntitySearchQuery = (text) =>
  useQuery({
    queryKey: entityKeys.search(text),
    queryFn: ({ signal }) => searchEntities(text, signal),
    enabled: text !== "",
    meta: { isNeverKept: true },
  });
