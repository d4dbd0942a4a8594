import { PIN_LENGTH } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Button, PinKeypad, Screen, Stack, Text, Welcome } from "#components/index.ts";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useAuth } from "#hooks/useAuth.ts";
import { useLastKnown } from "#hooks/useLastKnown.ts";
import { UnsentBanner } from "#screens/SignIn/index.ts";

/** On a shorter screen the logo would push the last row of keys out of sight. */
const ROOM_FOR_LOGO = 840;
/** A phone's keys stay under the thumb. A tablet stands on a counter, and has them in the middle. */
const TABLET_HEIGHT = 1000;

export function PinPadScreen(): ReactNode {
  const { t } = useTranslation("account");
  const { auth } = useServices();
  const navigation = useNavigation();
  const { height, fontScale } = useWindowDimensions();
  const { restaurantName } = useLastKnown(useAuth().link);

  return (
    <Screen
      footer={
        <Button
          variant="plain"
          label={t("pinPad.password")}
          onPress={() => navigation.navigate("SignIn")}
        />
      }
    >
      <UnsentBanner />
      <Stack grow />
      {height / fontScale >= ROOM_FOR_LOGO ? (
        <Welcome title={restaurantName} text={t("pinPad.prompt")} />
      ) : (
        <Stack gap={0}>
          <Text variant="strong" role="heading" align="center">
            {restaurantName}
          </Text>
          <Text tone="muted" align="center">
            {t("pinPad.prompt")}
          </Text>
        </Stack>
      )}
      <PinKeypad length={PIN_LENGTH} onComplete={auth.signInWithPin} />
      {height >= TABLET_HEIGHT && <Stack grow />}
    </Screen>
  );
}
