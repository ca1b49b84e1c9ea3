import { schemas } from "@charcha/contract";
import { useQuery } from "@tanstack/react-query";
import { accountKeys } from "./accountKeys";
import { checkUsername } from "./accountRequests";

export const useUsernameCheckQuery = (username) =>
  useQuery({
    queryKey: accountKeys.username(username),
    queryFn: ({ signal }) => checkUsername(username, signal),
    enabled: schemas.username.safeParse(username).success,
    gcTime: 0,
    meta: { isNeverKept: true },
  });
