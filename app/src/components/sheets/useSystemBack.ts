import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Android's back button goes to an open sheet, and iOS's swipe can't take what is unsaved in it. */
export function useSystemBack(
  { open, unsaved }: { open: boolean; unsaved: boolean },
  onBack: () => void,
): void {
  const navigation = useNavigation();

  const takesBackButton = useEffectEvent(() => {
    const inFront = navigation.isFocused();
    if (inFront) onBack();
    return inFront;
  });
  useEffect(() => {
    if (!open || Platform.OS !== "android") return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => takesBackButton());
    return () => listener.remove();
  }, [open]);

  useEffect(() => {
    if (!open || !unsaved) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [open, unsaved, navigation]);
}
