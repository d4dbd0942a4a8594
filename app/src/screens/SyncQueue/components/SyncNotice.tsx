import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "#components/index.ts";
import { useSyncStatus } from "#hooks/useSyncStatus.ts";
import { useWaitingWords } from "../hooks/useWaitingWords.ts";

/** Draws nothing once everything is sent, and whatever was set aside has been seen. */
export function SyncNotice(): ReactNode {
  const { t } = useTranslation("sync");
  const navigation = useNavigation();
  const { waiting, setAside } = useSyncStatus();
  const words = useWaitingWords();
  const open = () => navigation.navigate("SyncQueue");
  return (
    <>
      {setAside > 0 && (
        <Banner
          tone="danger"
          title={t("setAsideCount", { count: setAside })}
          text={t("seeWhy")}
          onPress={open}
        />
      )}
      {waiting > 0 && <Banner {...words} onPress={open} />}
    </>
  );
}
