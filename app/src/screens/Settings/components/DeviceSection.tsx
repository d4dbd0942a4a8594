import { localeSchema, type Locale } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Card,
  RadioGroup,
  Row,
  Section,
  Segmented,
  Sheet,
  Text,
  useSnackbar,
} from "#components/index.ts";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useMay } from "#hooks/useAuth.ts";
import { usePreferences } from "#hooks/usePreferences.ts";
import { useThermometer } from "#hooks/useThermometer.ts";
import { LANGUAGE_NAMES } from "#i18n/index.ts";
import { bestEffort } from "#services/oneAtATime.ts";

const THEME_CHOICES = ["system", "light", "dark"] as const;

export function DeviceSection(): ReactNode {
  const { t } = useTranslation("account");
  const { api, preferences } = useServices();
  const { language, locale, theme } = usePreferences();
  const navigation = useNavigation();
  const snackbar = useSnackbar();
  const captures = useMay("capture");
  const paired = useThermometer((state) => state.paired);
  const [choosing, setChoosing] = useState(false);

  function chooseLanguage(chosen: Locale | null): void {
    setChoosing(false);
    preferences.set({ language: chosen }).catch(snackbar.error);
    void bestEffort(api.updateProfile({ body: { locale: preferences.store.getState().locale } }));
  }

  return (
    <Section title={t("settings.device")}>
      {captures && (
        <Row
          icon="thermometer-bluetooth"
          tone="hot"
          title={t("settings.thermometer")}
          caption={paired?.name ?? t("settings.notPaired")}
          onPress={() => navigation.navigate("Thermometer")}
        />
      )}
      <Row
        icon="translate"
        tone="cold"
        title={t("settings.language")}
        caption={LANGUAGE_NAMES[locale]}
        onPress={() => setChoosing(true)}
      />
      <Card>
        <Text variant="strong">{t("settings.theme")}</Text>
        <Segmented
          label={t("settings.theme")}
          options={THEME_CHOICES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={theme}
          onChange={(chosen) => preferences.set({ theme: chosen }).catch(snackbar.error)}
        />
      </Card>
      <Sheet open={choosing} title={t("settings.language")} onClose={() => setChoosing(false)}>
        <RadioGroup
          label={t("settings.language")}
          options={[
            { value: null, label: t("settings.deviceLanguage") },
            ...localeSchema.options.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
          value={language}
          onChange={chooseLanguage}
        />
      </Sheet>
    </Section>
  );
}
