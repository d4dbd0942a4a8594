import { findArea, localDateOf } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Screen, useSnackbar, type IconButtonProps } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useAuth, useMay } from "#hooks/useAuth.ts";
import { useSessions, useSetup, useUnresolvedCorrections } from "#hooks/useLog.ts";
import { useNow } from "#hooks/useNow.ts";
import { useSyncStatus } from "#hooks/useSyncStatus.ts";
import { NotificationsNotice } from "#screens/Alerts/index.ts";
import { CorrectionRow } from "#screens/Correction/index.ts";
import { ReviewNotice } from "#screens/Review/index.ts";
import { SyncNotice } from "#screens/SyncQueue/index.ts";
import { dotted } from "#services/reports/wording.ts";
import { boardOf, hasWork, type AreaDay } from "./board.ts";
import { AreaCard } from "./components/AreaCard.tsx";
import { NoAreas } from "./components/NoAreas.tsx";
import { NoCrew } from "./components/NoCrew.tsx";
import { StartButton } from "./components/StartButton.tsx";
import { ThermometerChip } from "./components/ThermometerChip.tsx";
import { Today } from "./components/Today.tsx";

export function HomeScreen(): ReactNode {
  const { t } = useTranslation(["home", "common"]);
  const { auth, sync } = useServices();
  const { person, memberships, link } = useAuth();
  const navigation = useNavigation();
  const snackbar = useSnackbar();
  const format = useFormat();
  const setup = useSetup();
  const now = useNow();
  const mayCapture = useMay("capture");
  const mayManage = useMay("manage");
  const { online } = useSyncStatus();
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
  const cardOf = (day: AreaDay) => <AreaCard key={day.area.id} day={day} now={now} />;

  return (
    <Screen
      title={setup.name}
      subtitle={dotted([
        link && person?.name,
        format.date(today),
        !online && t("common:errors.offline"),
      ])}
      left={memberships.length > 1 ? switchRestaurant : null}
      right={link && switchPerson}
      footer={mayCapture && board.areas.length > 0 && <StartButton board={board} now={now} />}
      onRefresh={() => sync.pull().catch(snackbar.error)}
    >
      {corrections.map((correction) => (
        <CorrectionRow
          key={correction.reading.id}
          correction={correction}
          areaName={findArea(setup, correction.reading.areaId)?.name}
        />
      ))}
      <SyncNotice />
      {board.counts.total > 0 && <Today board={board} />}
      {mayCapture && <ThermometerChip />}
      {setup.closedDates.includes(today) && (
        <Banner tone="muted" icon="store-off-outline" title={t("closed")} />
      )}
      {board.areas.length === 0 ? <NoAreas /> : <NotificationsNotice />}
      {board.areas.filter(hasWork).map(cardOf)}
      <ReviewNotice />
      {board.areas.filter((day) => !hasWork(day)).map(cardOf)}
      {mayManage && board.areas.length > 0 && <NoCrew />}
    </Screen>
  );
}
