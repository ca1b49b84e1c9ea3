import { useQuery } from "@tanstack/react-query";
import { memberKeys } from "./memberKeys";
import { fetchMember } from "./memberRequests";

export const useMemberQuery = (id) =>
  useQuery({ queryKey: memberKeys.member(id), queryFn: ({ signal }) => fetchMember(id, signal) });
