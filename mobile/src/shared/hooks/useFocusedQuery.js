import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

/** Screens stay mounted beneath others. This query rests while its screen is covered, and catches up on return. */
export const useFocusedQuery = (options) => useQuery({ ...options, enabled: useIsFocused() });
