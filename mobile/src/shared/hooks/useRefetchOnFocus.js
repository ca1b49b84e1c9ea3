import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

/** Screens stay mounted beneath others, so coming back to one must ask for what has gone stale. */
export function useRefetchOnFocus({ isStale, isFetching, refetch }) {
  const navigation = useNavigation();
  const isDue = isStale && !isFetching;
  useEffect(
    () => navigation.addListener("focus", () => isDue && refetch()),
    [navigation, isDue, refetch],
  );
}
