import { isInRange, type Correction, type Entry } from "@holdline/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Screen } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { usePlatform, useServices } from "#contexts/ServicesProvider.tsx";
import {
  CaptureControl,
  LiveReading,
  ManualSheet,
  useShutter,
  useThermometerButton,
  Viewfinder,
} from "#screens/Temping/index.ts";
import { Advice } from "./Advice.tsx";

type RetempProps = { correction: Correction; onDone(): void };

export function Retemp({ correction, onDone }: RetempProps): ReactNode {
  const { t } = useTranslation(["correction", "common"]);
  const { capture } = useServices();
  const { ui } = usePlatform();
  const format = useFormat();
  const [byHand, setByHand] = useState(false);
  const { reading, nextAttempt: attempt } = correction;
  const { sessionId, productId, productName } = reading;
  const subject = { sessionId, productId, parentReadingId: reading.id };

  function finish({ tempF }: Entry<"reading">): void {
    ui.haptic(attempt && isInRange(tempF, attempt.target) ? "success" : "error");
    onDone();
  }
  const shutter = useShutter(async (picture) => {
    const shot = await capture.take(picture);
    await shot.logAs(subject).then(finish).finally(shot.abandon);
  });
  useThermometerButton(() => !byHand && shutter.press());

  return (
    <Screen
      title={t("retemp.action")}
      subtitle={productName}
      left={{ icon: "close", label: t("common:actions.cancel"), onPress: onDone }}
      body="fixed"
      footer={<CaptureControl shutter={shutter} onManual={() => setByHand(true)} />}
    >
      <Viewfinder shutter={shutter} top={<LiveReading target={attempt?.target} />}>
        {attempt ? (
          <Banner
            tone="muted"
            icon="target"
            title={t("retemp.target", { limits: format.limits(attempt.target) })}
            text={t(attempt.kind === "reheat" ? "retemp.lastChance" : "retemp.stirFirst")}
          />
        ) : (
          <Advice correction={correction} />
        )}
      </Viewfinder>
      <ManualSheet
        of={byHand ? { name: productName, subject } : null}
        onLogged={finish}
        onClose={() => setByHand(false)}
      />
    </Screen>
  );
}
