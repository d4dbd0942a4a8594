import type { StyleProp, ViewStyle } from "react-native";

type PressableStyle = (state: { pressed: boolean }) => StyleProp<ViewStyle>;

/** The one way in which everything tappable shows that it is pressed or disabled. */
export function pressable(style: StyleProp<ViewStyle>, disabled: boolean = false): PressableStyle {
  return ({ pressed }) => [style, pressed && { opacity: 0.65 }, disabled && { opacity: 0.4 }];
}
