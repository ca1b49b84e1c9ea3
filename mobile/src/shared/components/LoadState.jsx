import CircleAlert from "lucide-react-native/icons/circle-alert";
import SearchX from "lucide-react-native/icons/search-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { messageOf } from "@shared/libs/ApiError";
import { useIsOnline } from "@shared/store/connectionStore";
import { hasContent } from "@shared/utils/hasContent";
import Notice from "./Notice";
import Skeleton from "./Skeleton";

/** Draws a query that has nothing to show: `empty` (a Notice's props), offline, failed or loading. */
export default function LoadState({ query, skeleton = "rows", empty }) {
  const isOnline = useIsOnline();

  if (hasContent(query)) return empty ? <Notice {...empty} /> : null;
  if (query.error?.code === "not_found") {
    return (
      <Notice
        icon={SearchX}
        title={query.error.message}
        message="It may have been removed, or the link may be wrong."
      />
    );
  }
  if (!isOnline) {
    return (
      <Notice
        icon={WifiOff}
        title="This isn't on your device yet"
        message="It will load as soon as you reconnect."
      />
    );
  }
  if (query.isError && !query.isFetching) {
    const retry = { title: "Retry", onPress: () => query.refetch() };
    return (
      <Notice
        icon={CircleAlert}
        title="We couldn't load this"
        message={messageOf(query.error)}
        action={retry}
      />
    );
  }
  return <Skeleton shape={skeleton} />;
}
