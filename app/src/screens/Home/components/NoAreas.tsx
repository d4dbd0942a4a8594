import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyCard, type Action } from "#components/index.ts";
import { useMay } from "#hooks/useAuth.ts";

export function NoAreas(): ReactNode {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  const manages = useMay("manage");
  const invites = useMay("manageTeam");
  const card = { icon: "stove", title: t("empty.title") } as const;

  const addArea: Action = {
    label: t("empty.addArea"),
    icon: "plus",
    onPress: () => navigation.navigate("Setup", { addArea: true }),
  };
  const inviteManager: Action = {
    label: t("empty.inviteManager"),
    icon: "account-plus-outline",
    onPress: () => navigation.navigate("Team", { invite: true }),
  };
  if (manages) return <EmptyCard {...card} text={t("empty.manager")} action={addArea} />;
  if (invites) return <EmptyCard {...card} text={t("empty.franchisee")} action={inviteManager} />;
  return <EmptyCard {...card} text={t("empty.crew")} />;
}
