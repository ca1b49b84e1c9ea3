import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useIsOnline } from "@shared/store/connectionStore";
import { useSessionStore } from "@shared/store/sessionStore";
import { sendReadPosition } from "../services/topicRequests";
import { refreshLists } from "../services/topicWrites";

const PAUSE = 1500;

const furthestByTopic = new Map();

/** How far the member has got in a topic that is open, if it is. */
export const furthestSeenIn = (topicId) => furthestByTopic.get(topicId);

/** Tells the server the furthest `position` that the member has seen: after a pause, on reconnecting, and on leaving. */
export function useReadProgress(topicId, position) {
  const userId = useSessionStore(({ user }) => user?.id);
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const sent = useRef(0);
  const sendLatest = useRef(null);

  useEffect(() => {
    sendLatest.current = async () => {
      if (!userId || position <= sent.current) return;
      try {
        await sendReadPosition(topicId, position);
        sent.current = Math.max(sent.current, position);
        refreshLists();
      } catch {
        // It is sent again at the next pause. At worst a few posts count as unread once more.
      }
    };
    if (!isOnline) return;
    const timer = setTimeout(sendLatest.current, isFocused ? PAUSE : 0);
    return () => clearTimeout(timer);
  }, [topicId, position, userId, isOnline, isFocused]);

  useEffect(() => {
    furthestByTopic.set(topicId, position);
    return () => void furthestByTopic.delete(topicId);
  }, [topicId, position]);

  useEffect(() => () => void sendLatest.current(), []);
}
