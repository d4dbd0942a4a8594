import * as Expo from "expo-notifications";
import { Linking } from "react-native";
import { z } from "zod";
import type { Notice, NotificationPermission, Notifications } from "../notifications.ts";
import { isAndroid12OrLater } from "./system.ts";

/** iOS turns a date into whole seconds from now, and throws unless that is above zero. */
const SOONEST_MS = 2000;

const dataSchema = z.record(z.string(), z.string());

function channelOf({ quiet }: Notice): "quiet" | "loud" {
  return quiet ? "quiet" : "loud";
}

async function post(notice: Notice, trigger: Expo.NotificationTriggerInput): Promise<void> {
  const { id, title, body, data, quiet } = notice;
  const interruptionLevel = quiet ? "passive" : "timeSensitive";
  await Expo.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: !quiet, interruptionLevel },
    trigger,
  });
}

/** Android can say `granted` of an app whose notifications are switched off; `status` knows. */
function toPermission({
  status,
  granted,
  canAskAgain,
}: Expo.NotificationPermissionsStatus): NotificationPermission {
  if (status === "granted") return "granted";
  return canAskAgain && !granted ? "undetermined" : "denied";
}

export function createNotifications(): Notifications {
  // Without a handler, nothing shows while the app is open. A quiet notice has no sound to play.
  Expo.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async nameChannels({ loud, quiet }) {
      const { HIGH, LOW } = Expo.AndroidImportance;
      await Expo.setNotificationChannelAsync("loud", { name: loud, importance: HIGH });
      await Expo.setNotificationChannelAsync("quiet", { name: quiet, importance: LOW });
    },
    permission: async () => toPermission(await Expo.getPermissionsAsync()),
    requestPermission: async () => toPermission(await Expo.requestPermissionsAsync()),
    openExactAlarmSettings: isAndroid12OrLater
      ? () => Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM")
      : null,
    async show(notice) {
      // Android would keep a scheduled one with this id, and ring it again later.
      await Expo.cancelScheduledNotificationAsync(notice.id);
      await post(notice, { channelId: channelOf(notice) });
    },
    schedule: (notice) =>
      post(notice, {
        type: Expo.SchedulableTriggerInputTypes.DATE,
        date: Math.max(notice.at, Date.now() + SOONEST_MS),
        channelId: channelOf(notice),
      }),
    async scheduledIds() {
      const requests = await Expo.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async withdraw(id) {
      await Expo.cancelScheduledNotificationAsync(id);
      await Expo.dismissNotificationAsync(id);
    },
    onTap(listener) {
      function report(response: Expo.NotificationResponse | null): void {
        if (!response) return;
        Expo.clearLastNotificationResponse();
        listener(dataSchema.parse(response.notification.request.content.data ?? {}));
      }
      const subscription = Expo.addNotificationResponseReceivedListener(report);
      report(Expo.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
