import { Easing, useDerivedValue, withTiming, type DerivedValue } from "react-native-reanimated";
import { MOTION_MS } from "#constants/theme.ts";

const EASE_OUT = { duration: MOTION_MS, easing: Easing.out(Easing.cubic) };

/** Follows a number with the app's one motion. */
export function useEased(target: number): DerivedValue<number> {
  return useDerivedValue(() => withTiming(target, EASE_OUT));
}
