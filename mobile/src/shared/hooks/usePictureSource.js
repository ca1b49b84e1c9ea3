import { useSessionStore } from "@shared/store/sessionStore";
import { mediaUri } from "@shared/utils/mediaUri";

/** expo-image's props for an upload. A moderator's token goes along, since removed pictures are served only to them. */
export function usePictureSource(url, size) {
  const token = useSessionStore((session) => session.user?.role === "moderator" && session.token);
  if (!url) return null;
  const uri = mediaUri(url, size);
  if (!token) return { source: { uri }, recyclingKey: uri };
  return {
    source: { uri, headers: { authorization: `Bearer ${token}` } },
    recyclingKey: uri,
    cachePolicy: "memory",
  };
}
