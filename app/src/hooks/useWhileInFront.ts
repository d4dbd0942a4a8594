import { useNavigation } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import type { Cancel } from "#platform/system.ts";
import { together } from "#services/watchers.ts";

/**
 * Follows a value that changes often. Covered screens stay mounted, and redrawing them would hold up
 * the one in front, so they catch up only as they come back.
 */
export function useWhileInFront<Value>(
  subscribe: (onChange: () => void) => Cancel,
  read: () => Value,
): Value {
  const navigation = useNavigation();
  return useSyncExternalStore(
    (redraw) =>
      together(
        subscribe(() => navigation.isFocused() && redraw()),
        navigation.addListener("focus", redraw),
      ),
    read,
  );
}
