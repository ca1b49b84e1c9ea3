import { useFocusedQuery } from "@shared/hooks/useFocusedQuery";
import { topicKeys } from "./topicKeys";
import { fetchBusiest } from "./topicRequests";

export const useBusiestQuery = () =>
  useFocusedQuery({
    queryKey: topicKeys.list("busiest"),
    queryFn: ({ signal }) => fetchBusiest(signal),
  });
