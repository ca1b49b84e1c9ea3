import { paths } from "@charcha/contract";
import { useQuery } from "@tanstack/react-query";
import { previewOf } from "@shared/libs/navigation";
import { entityKeys } from "./entityKeys";
import { fetchEntity } from "./entityRequests";

export const useEntityQuery = ({ type, id }) =>
  useQuery({
    queryKey: entityKeys.entity(id),
    queryFn: ({ signal }) => fetchEntity(id, signal),
    placeholderData: previewOf(paths.entity(type, id)),
  });
