import { findArea, localDateOf } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Screen, Section, useSnackbar, type IconButtonProps } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useAuth, useMay } from "#hooks/useAuth.ts";
import { useSessions, useSetup, useUnresolvedCorrections } from "#hooks/useLog.ts";
import { useNow } from "#hooks/useNow.ts";
import { NotificationsNotice } from "#screens/Alerts/index.ts";
import { CorrectionRow } from "#screens/Correction/index.ts";
import { ReviewNotice } from "#screens/Review/index.ts";
import { SyncNotice } from "#screens/SyncQueue/index.ts";
import { dotted } from "#services/reports/wording.ts";
import { boardOf } from "./board.ts";
import { AreaCard } from "./components/AreaCard.tsx";
import { NoAreas } from "./components/NoAreas.tsx";
import { StartButton } from "./components/StartButton.tsx";
import { ThermometerChip } from "./components/ThermometerChip.tsx";
import { Today } from "./components/Today.tsx";

export function HomeScreen(): ReactNode {
  const { t } = useTranslation("home");
  const { auth, sync } = useServices();
  const { person, memberships, link } = useAuth();
  const navigation = useNavigation();
  const snackbar = useSnackbar();
  const format = useFormat();
  const setup = useSetup();
  const now = useNow();
  const mayCapture = useMay("capture");
  const corrections = useUnresolvedCorrections();
  const board = boardOf(setup, useSessions(), now);
  const today = localDateOf(now, setup.timezone);

  const switchRestaurant: IconButtonProps = {
    icon: "store-outline",
    label: t("switchRestaurant"),
    onPress: () => navigation.navigate("RestaurantPicker"),
  };
  const switchPerson: IconButtonProps = {
    icon: "account-switch-outline",
    label: t("switchPerson"),
    onPress: () => auth.signOut().catch(snackbar.error),
  };

  return (
    <Screen
      title={setup.name}
      subtitle={dotted([link && person?.name, format.date(today)])}
      left={memberships.length > 1 ? switchRestaurant : null}
      right={link && switchPerson}
      footer={mayCapture && board.areas.length > 0 && <StartButton board={board} now={now} />}
      onRefresh={() => sync.pull().catch(snackbar.error)}
    >
      <SyncNotice />
      {board.counts.total > 0 && <Today board={board} />}
      {mayCapture && <ThermometerChip />}
      <ReviewNotice />
      {setup.closedDates.includes(today) && (
        <Banner tone="muted" icon="store-off-outline" title={t("closed")} />
      )}
      {corrections.length > 0 && (
        <Section title={t("attention")}>
          {corrections.map((correction) => (
            <CorrectionRow
              key={correction.reading.id}
              correction={correction}
              areaName={findArea(setup, correction.reading.areaId)?.name}
            />
          ))}
        </Section>
      )}
      {board.areas.length === 0 ? <NoAreas /> : <NotificationsNotice />}
      {board.areas.map((day) => (
        <AreaCard key={day.area.id} day={day} now={now} />
      ))}
    </Screen>
  );
}
