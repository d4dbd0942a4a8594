import type { Correction } from "@holdline/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CheckRow, IconButton, Stack, Text, useSnackbar } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { Thumbnail } from "#screens/Temping/index.ts";
import { useStepTexts } from "../hooks/useStepTexts.ts";

type StepsProps = {
  correction: Correction;
  onPhoto(stepIndex: number): void;
};

export function Steps(props: StepsProps): ReactNode {
  const { t } = useTranslation("correction");
  const format = useFormat();
  const { reading, lastGood } = props.correction;
  const texts = useStepTexts(reading);
  const caption = lastGood
    ? t("lastGood", {
        temperature: format.temperature(lastGood.tempF),
        time: format.time(lastGood.at),
      })
    : t("noLastGood");
  return (
    <View role="group" aria-label={t("stepsTitle")}>
      <Stack gap={8}>
        {texts.map((text, stepIndex) => (
          <Step key={stepIndex} text={text} stepIndex={stepIndex} {...props} />
        ))}
        <Text variant="note" tone="muted" align="center">
          {caption}
        </Text>
      </Stack>
    </View>
  );
}

type StepProps = StepsProps & { text: string; stepIndex: number };

function Step({ correction, text, stepIndex, onPhoto }: StepProps): ReactNode {
  const { t } = useTranslation("correction");
  const { log } = useServices();
  const { sessionId, id: readingId } = correction.reading;
  const tick = useMutation({
    mutationFn: () => log.record({ kind: "step", sessionId, readingId, stepIndex }),
    onError: useSnackbar().error,
  });

  const records = correction.steps.filter((step) => step.stepIndex === stepIndex);
  const photoKey = records.find((step) => step.photoKey)?.photoKey;
  const checked = records.length > 0 || tick.isPending;
  const editable = correction.outcome === "open";
  const number = stepIndex + 1;
  const camera = editable && (
    <IconButton
      icon="camera-plus-outline"
      label={t("step.addPhoto", { number })}
      tone={checked ? "primary" : undefined}
      onPress={() => onPhoto(stepIndex)}
    />
  );
  return (
    <CheckRow
      label={text}
      checked={checked}
      disabled={checked || !editable}
      trailing={
        photoKey ? <Thumbnail photoKey={photoKey} label={t("step.photo", { number })} /> : camera
      }
      onChange={() => tick.mutate()}
    />
  );
}
