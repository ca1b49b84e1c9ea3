import { useMutation, useQueryClient } from "@tanstack/react-query";
import { showError } from "@shared/libs/toast";
import { topicKeys } from "./topicKeys";
import { sendVote } from "./topicRequests";

export function useVoteMutation({ id, pollId }) {
  const queryClient = useQueryClient();
  const queryKey = topicKeys.topic(id);

  return useMutation({
    mutationFn: (optionIds) => sendVote(pollId, optionIds),
    async onSuccess(poll) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, (topic) => topic && { ...topic, poll });
    },
    onError(error) {
      showError(error);
      // The poll may have closed, or the member may have voted on another device.
      queryClient.invalidateQueries({ queryKey });
    },
  });
}
