import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "#components/index.ts";
import { useSyncStatus } from "#hooks/useSyncStatus.ts";

/** Says that the phone holds unsent work, without showing it to someone who isn't signed in. */
export function UnsentBanner(): ReactNode {
  const { t } = useTranslation("account");
  const { waiting } = useSyncStatus();
  return waiting > 0 && <Banner icon="cloud-upload-outline" title={t("signIn.unsent")} />;
}
