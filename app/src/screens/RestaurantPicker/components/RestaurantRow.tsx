import type { ListedRestaurant, Membership } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "#components/index.ts";
import { complianceTone } from "#constants/theme.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";

type RestaurantRowProps = {
  membership: Membership;
  today: ListedRestaurant | undefined;
  onPress(): void;
};

export function RestaurantRow({ membership, today, onPress }: RestaurantRowProps): ReactNode {
  const { t } = useTranslation(["account", "common"]);
  const format = useFormat();
  const tone = complianceTone(today?.compliance ?? null);
  return (
    <Row
      icon="storefront-outline"
      tone={tone}
      title={membership.restaurantName}
      caption={t(`common:roles.${membership.role}`)}
      value={today && format.percent(today.compliance)}
      valueTone={tone}
      detail={
        today &&
        (today.due === 0
          ? t("picker.nothingDue")
          : t("picker.onTime", { onTime: today.onTime, due: today.due }))
      }
      onPress={onPress}
    />
  );
}
