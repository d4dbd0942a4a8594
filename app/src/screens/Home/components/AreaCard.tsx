import { productsOf, type Instant } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, Card, IconButton, IconTile, Inline } from "#components/index.ts";
import { Captioned } from "#components/typography/Captioned.tsx";
import { AREA_EMBLEMS } from "#constants/icons.ts";
import { useMay } from "#hooks/useAuth.ts";
import { useSetup } from "#hooks/useLog.ts";
import { useExtraCheck } from "#screens/Temping/index.ts";
import { dotted } from "#services/reports/wording.ts";
import type { AreaDay } from "../board.ts";
import { SessionRow } from "./SessionRow.tsx";
import { SessionTiles } from "./SessionTiles.tsx";

export function AreaCard({ day, now }: { day: AreaDay; now: Instant }): ReactNode {
  const { t } = useTranslation(["home", "temping"]);
  const navigation = useNavigation();
  const extraCheck = useExtraCheck();
  const mayCapture = useMay("capture");
  const mayManage = useMay("manage");
  const { area, pressing, next, others } = day;
  const count = productsOf(useSetup(), area.id).length;
  const rows = next ? [next] : pressing;

  // A delivery can't wait. Elsewhere an extra check would only draw crew away from the due one.
  const offersExtra = area.type === "receiving" || pressing.length === 0;
  const idle = area.schedule.timesOfDay.length === 0 ? "area.noSchedule" : "area.noneToday";
  const caption = [t("products", { count }), rows.length + others.length === 0 && t(idle)];

  return (
    <View role="group" aria-label={area.name}>
      <Card padding={12} gap={8}>
        <Inline gap={12}>
          <IconTile {...AREA_EMBLEMS[area.type]} size={48} />
          <Captioned
            title={area.name}
            caption={count === 0 ? t("area.noProducts") : dotted(caption)}
            role="heading"
          />
          {mayCapture && area.active && count > 0 && offersExtra && (
            <IconButton
              icon="thermometer-plus"
              tone="primary"
              label={t("temping:session.extra")}
              onPress={() => extraCheck(area.id)}
            />
          )}
        </Inline>
        {count === 0 && mayManage && (
          <Button
            label={t("area.addProducts")}
            icon="plus"
            variant="tinted"
            compact
            onPress={() => navigation.navigate("SetupArea", { areaId: area.id })}
          />
        )}
        {rows.map((state) => (
          <SessionRow key={state.session.id} state={state} now={now} />
        ))}
        {others.length > 0 && <SessionTiles states={others} now={now} />}
      </Card>
    </View>
  );
}
