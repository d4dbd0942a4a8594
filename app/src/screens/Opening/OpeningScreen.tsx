import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ErrorCard, Screen, Skeleton, SkeletonRows } from "#components/index.ts";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useAuth } from "#hooks/useAuth.ts";
import { useSyncStatus } from "#hooks/useSyncStatus.ts";
import { SignOut } from "#screens/Settings/index.ts";

/** Stands in for Home until the restaurant's setup has first reached the phone. */
export function OpeningScreen(): ReactNode {
  const { t } = useTranslation("account");
  const { sync } = useServices();
  const { memberships, restaurantId } = useAuth();
  const { pullError } = useSyncStatus();
  const navigation = useNavigation();

  return (
    <Screen title={memberships.find((one) => one.restaurantId === restaurantId)?.restaurantName}>
      {pullError ? (
        <>
          <ErrorCard error={pullError} onRetry={sync.pullSoon} />
          {memberships.length > 1 && (
            <Button
              variant="plain"
              label={t("picker.switch")}
              onPress={() => navigation.navigate("RestaurantPicker")}
            />
          )}
          <SignOut>{(action) => <Button {...action} variant="plain" tone="muted" />}</SignOut>
        </>
      ) : (
        <>
          <Skeleton height={180} />
          <SkeletonRows />
        </>
      )}
    </Screen>
  );
}
