import { useQueryClient } from "@tanstack/react-query";
import { forumKeys } from "@features/forums";
import { entityKeys } from "./entityKeys";
import { sendEntity } from "./entityRequests";

export function useAddEntity() {
  const queryClient = useQueryClient();
  return async (input, sendKey) => {
    const entity = await sendEntity(input, sendKey);
    queryClient.setQueryData(entityKeys.entity(entity.id), entity);
    queryClient.invalidateQueries({ queryKey: entityKeys.searches });
    queryClient.invalidateQueries({ queryKey: forumKeys.directories });
    return entity;
  };
}
