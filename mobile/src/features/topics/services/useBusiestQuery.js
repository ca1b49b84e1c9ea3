import { useQuery } from "@tanstack/react-query";
import { topicKeys } from "./topicKeys";
import { fetchBusiest } from "./topicRequests";

export const useBusiestQuery = () =>
  useQuery({ queryKey: topicKeys.list("busiest"), queryFn: ({ signal }) => fetchBusiest(signal) });
