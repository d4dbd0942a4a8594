import { useTranslation } from "react-i18next";
import type { IconName } from "#constants/icons.ts";
import { useSyncStatus } from "#hooks/useSyncStatus.ts";

/** It counts readings, as crew do, but says so too when only a submit or a step is unsent. */
export function useWaitingWords(): { icon: IconName; title: string; text: string } {
  const { t } = useTranslation("sync");
  const { waitingReadings: readings, online, sending } = useSyncStatus();
  const moving = sending ? "sending" : "retrying";
  return {
    icon: online ? "cloud-upload-outline" : "cloud-off-outline",
    title: readings > 0 ? t("waiting", { readings }) : t("updatesWaiting"),
    text: t(`doing.${online ? moving : "offline"}`),
  };
}
