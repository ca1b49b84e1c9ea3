import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { onLiveEvent } from "@shared/libs/live";
import { useSessionStore } from "@shared/store/sessionStore";
import { accountKeys } from "../services/accountKeys";
import { fetchMe } from "../services/accountRequests";

/** Keeps the stored user true to the server: their role, suspension and settings can change elsewhere. */
export function useAccountSync() {
  const userId = useSessionStore(({ user }) => user?.id);
  const { data: user, refetch } = useQuery({
    queryKey: accountKeys.me(userId),
    queryFn: ({ signal }) => fetchMe(signal),
    enabled: Boolean(userId),
    meta: { isNeverKept: true },
  });

  useEffect(() => onLiveEvent(({ type }) => type === "account.changed" && refetch()), [refetch]);

  useEffect(() => {
    if (user && user.id === useSessionStore.getState().user?.id) useSessionStore.setState({ user });
  }, [user]);
}
