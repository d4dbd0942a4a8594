import { productsOf, type Area } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "#components/index.ts";
import { AREA_EMBLEMS } from "#constants/icons.ts";
import { useSetup } from "#hooks/useLog.ts";
import { dotted } from "#services/reports/wording.ts";

export function AreaRow({ area }: { area: Area }): ReactNode {
  const { t } = useTranslation("setup");
  const navigation = useNavigation();
  const products = productsOf(useSetup(), area.id).length;
  const times = area.schedule.timesOfDay.length;
  return (
    <Row
      {...AREA_EMBLEMS[area.type]}
      title={area.name}
      caption={dotted([
        t("product.count", { count: products }),
        times > 0 ? t("schedule.count", { count: times }) : t("schedule.none"),
      ])}
      onPress={() => navigation.navigate("SetupArea", { areaId: area.id })}
    />
  );
}
