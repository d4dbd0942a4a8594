import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useServices } from "#contexts/ServicesProvider.tsx";

/** Hears the button on the thermometer while this screen is in front. */
export function useThermometerButton(onPress: () => unknown): void {
  const { thermometer } = useServices();
  const navigation = useNavigation();
  const hear = useEffectEvent(() => navigation.isFocused() && onPress());
  useEffect(() => thermometer.onButton(() => hear()), [thermometer]);
}
