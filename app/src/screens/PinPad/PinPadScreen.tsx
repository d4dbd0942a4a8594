import { PIN_LENGTH } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, PinKeypad, Screen, Stack, Welcome } from "#components/index.ts";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useAuth } from "#hooks/useAuth.ts";
import { useLastKnown } from "#hooks/useLastKnown.ts";
import { UnsentBanner } from "#screens/SignIn/index.ts";

export function PinPadScreen(): ReactNode {
  const { t } = useTranslation("account");
  const { auth } = useServices();
  const navigation = useNavigation();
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
      <Welcome title={restaurantName} text={t("pinPad.prompt")} />
      <PinKeypad length={PIN_LENGTH} onComplete={auth.signInWithPin} />
    </Screen>
  );
}
