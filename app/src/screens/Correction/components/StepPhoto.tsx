import type { FailedReading } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "#components/index.ts";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { ThumbButton, useShutter, Viewfinder } from "#screens/Temping/index.ts";
import { useStepTexts } from "../hooks/useStepTexts.ts";

type StepPhotoProps = { reading: FailedReading; stepIndex: number; onDone(): void };

/** Taking a step's photo also ticks it. */
export function StepPhoto({ reading, stepIndex, onDone }: StepPhotoProps): ReactNode {
  const { t } = useTranslation(["correction", "common"]);
  const { log, photos } = useServices();
  const { sessionId, id: readingId, productName } = reading;
  const texts = useStepTexts(reading);
  const shutter = useShutter(async (picture) => {
    const photoKey = await photos.keep(await picture);
    await log.record({ kind: "step", sessionId, readingId, stepIndex, photoKey });
    onDone();
  });

  return (
    <Screen
      title={productName}
      subtitle={texts[stepIndex]}
      left={{ icon: "close", label: t("common:actions.cancel"), onPress: onDone }}
      body="fixed"
      footer={
        <ThumbButton
          label={t("step.takePhoto")}
          icon="camera"
          busy={shutter.busy}
          disabled={!shutter.ready}
          onPress={shutter.press}
        />
      }
    >
      <Viewfinder shutter={shutter} />
    </Screen>
  );
}
