import { roleMay } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Row, Screen, Section } from "#components/index.ts";
import { useAuth, useMay } from "#hooks/useAuth.ts";
import { useLastKnown } from "#hooks/useLastKnown.ts";
import { useSetup } from "#hooks/useLog.ts";
import { AccountSection } from "./components/AccountSection.tsx";
import { DeviceSection } from "./components/DeviceSection.tsx";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(["account", "common"]);
  const navigation = useNavigation();
  const auth = useAuth();
  const person = useLastKnown(auth.person);
  const role = useLastKnown(auth.role);
  const { name } = useSetup();
  const manages = useMay("manage");
  const managesTeam = useMay("manageTeam");

  return (
    <Screen title={t("settings.title")}>
      <Row icon="account-outline" title={person.name} caption={t(`common:roles.${role}`)} />
      {!manages && roleMay(role, "manage") && (
        <Banner tone="cold" icon="lock-outline" title={t("settings.needsPassword")} />
      )}
      {person.method === "password" && (
        <Section title={name}>
          {manages && (
            <>
              <Row
                icon="tune-variant"
                title={t("settings.setup")}
                caption={t("settings.setupCaption")}
                onPress={() => navigation.navigate("Setup")}
              />
              <Row
                icon="check-decagram-outline"
                tone="amber"
                title={t("settings.review")}
                caption={t("settings.reviewCaption")}
                onPress={() => navigation.navigate("Review")}
              />
            </>
          )}
          {managesTeam && (
            <Row
              icon="account-group-outline"
              tone="hot"
              title={t("settings.team")}
              caption={t("settings.teamCaption")}
              onPress={() => navigation.navigate("Team")}
            />
          )}
          {manages && (
            <Row
              icon="tablet-cellphone"
              tone="cold"
              title={t("settings.devices")}
              caption={t("settings.devicesCaption")}
              onPress={() => navigation.navigate("Devices")}
            />
          )}
          {auth.memberships.length > 1 && (
            <Row
              icon="swap-horizontal"
              tone="muted"
              title={t("picker.switch")}
              onPress={() => navigation.navigate("RestaurantPicker")}
            />
          )}
          <Row
            icon="store-plus-outline"
            tone="muted"
            title={t("settings.addOrJoin")}
            onPress={() => navigation.navigate("NewRestaurant")}
          />
        </Section>
      )}
      <DeviceSection />
      <AccountSection person={person} />
    </Screen>
  );
}
