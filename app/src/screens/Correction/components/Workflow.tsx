import { findArea, isUnresolved, msBetween, type Correction, type Instant } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmSheet, Inline, ProgressBar, Screen, Text } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useSetup } from "#hooks/useLog.ts";
import { ResultCard } from "#screens/Temping/index.ts";
import { dotted } from "#services/reports/wording.ts";
import { Advice } from "./Advice.tsx";
import { Attempts } from "./Attempts.tsx";
import { Steps } from "./Steps.tsx";

type WorkflowProps = {
  correction: Correction;
  now: Instant;
  onRetemp(): void;
  onPhoto(stepIndex: number): void;
};

export function Workflow({ correction, now, onRetemp, onPhoto }: WorkflowProps): ReactNode {
  const { t } = useTranslation("correction");
  const format = useFormat();
  const navigation = useNavigation();
  const { reading, retemps, outcome, closedAt } = correction;
  const saving = retemps.find(
    (retemp) => outcome === "resolved" && [retemp.at, retemp.receivedAt].includes(closedAt),
  );
  const area = findArea(useSetup(), reading.areaId);

  return (
    <Screen
      title={t("title")}
      subtitle={dotted([area?.name, format.time(reading.at)])}
      toolbar={correction.nextAttempt && <TimeLeft correction={correction} now={now} />}
      footer={<Actions correction={correction} onRetemp={onRetemp} />}
    >
      <ResultCard reading={saving ?? reading} />
      <Advice correction={correction} />
      <Attempts
        correction={correction}
        readings={saving ? [reading, ...retemps.slice(0, retemps.indexOf(saving))] : retemps}
      />
      <Steps correction={correction} onPhoto={onPhoto} />
      {isUnresolved(correction) && (
        <Button
          label={t("carryOn")}
          icon="arrow-left"
          variant="tinted"
          onPress={navigation.goBack}
        />
      )}
    </Screen>
  );
}

function TimeLeft({ correction, now }: Pick<WorkflowProps, "correction" | "now">): ReactNode {
  const { t } = useTranslation(["correction", "temping"]);
  const format = useFormat();
  const { reading, deadline } = correction;
  const leftMs = msBetween(now, deadline);
  const label = t("deadline", { time: format.time(deadline) });
  return (
    <>
      <Inline justify="between">
        <Text variant="label">{label}</Text>
        <Text variant="label" tone="hot" tabular>
          {t("temping:session.left", { duration: format.duration(leftMs) })}
        </Text>
      </Inline>
      <ProgressBar value={leftMs / msBetween(reading.at, deadline)} label={label} tone="hot" />
    </>
  );
}

function Actions({
  correction,
  onRetemp,
}: Pick<WorkflowProps, "correction" | "onRetemp">): ReactNode {
  const { t } = useTranslation("correction");
  const { log } = useServices();
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const { reading, nextAttempt, asksAboutBatch, discardAdvised } = correction;
  const discardLeads = !nextAttempt || (discardAdvised && nextAttempt.kind !== "second_look");

  return (
    <>
      {isUnresolved(correction) ? (
        <Inline align="stretch">
          <Button
            label={t("discard.action")}
            icon="delete-outline"
            tone="danger"
            variant={discardLeads ? "filled" : "tinted"}
            grow
            onPress={() => setAsking(true)}
          />
          {nextAttempt && (
            <Button
              label={t("retemp.action")}
              icon="thermometer"
              variant={discardLeads ? "tinted" : "filled"}
              disabled={asksAboutBatch}
              grow
              onPress={onRetemp}
            />
          )}
        </Inline>
      ) : (
        <Button label={t("continue")} onPress={navigation.goBack} />
      )}
      <ConfirmSheet
        open={asking}
        title={t("discard.title", { product: reading.productName })}
        text={t(reading.rule.kind === "refuse" ? "discard.refusedText" : "discard.text")}
        confirmLabel={t("discard.confirm")}
        onConfirm={() =>
          log.record({ kind: "discard", sessionId: reading.sessionId, readingId: reading.id })
        }
        onClose={() => setAsking(false)}
      />
    </>
  );
}
