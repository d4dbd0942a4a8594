import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "#components/index.ts";
import { useTeam } from "#screens/Team/index.ts";

/** The next step for a manager who has set up the areas and is still alone. */
export function NoCrew(): ReactNode {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  if (useTeam().data?.members.length !== 1) return null;
  return (
    <Banner
      tone="cold"
      icon="account-plus-outline"
      title={t("noCrew.title")}
      text={t("noCrew.text")}
      onPress={() => navigation.navigate("Team")}
    />
  );
}
