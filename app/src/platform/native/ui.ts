import { randomUUID } from "expo-crypto";
import { impactAsync, notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import type { Ui } from "../ui.ts";
import { MomentPicker } from "./MomentPicker.tsx";

const HAPTICS = {
  tap: () => impactAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const ui: Ui = {
  MomentPicker,
  haptic: (kind) => void HAPTICS[kind](),
  keepAwake() {
    const tag = randomUUID();
    const activated = activateKeepAwakeAsync(tag);
    return () => void activated.then(() => deactivateKeepAwake(tag));
  },
};
