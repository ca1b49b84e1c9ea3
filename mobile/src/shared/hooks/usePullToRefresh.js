import { useState } from "react";
import { showError } from "@shared/libs/toast";

/** A list's `refreshing` and `onRefresh` props. The spinner shows only for a pull, not for every refetch. */
export function usePullToRefresh(refresh) {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    // Being offline is for the banner to say.
    await refresh().catch((error) => error.code !== "offline" && showError(error));
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}
