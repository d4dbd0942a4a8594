import { isUnresolved, type Correction } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmSheet, Inline } from "#components/index.ts";
import { useServices } from "#contexts/ServicesProvider.tsx";

type OutcomesProps = { correction: Correction; onRetemp(): void };

/** The two ways to close a correction, the advised one filled; then the way on. */
export function Outcomes({ correction, onRetemp }: OutcomesProps): ReactNode {
  const { t } = useTranslation("correction");
  const { log } = useServices();
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const { reading, nextAttempt, asksAboutBatch, discardAdvised } = correction;
  const riddance = reading.rule.kind === "refuse" ? "refuse" : "discard";
  const discardLeads = !nextAttempt || (discardAdvised && nextAttempt.kind !== "second_look");

  return (
    <>
      {isUnresolved(correction) ? (
        <Inline align="stretch">
          <Button
            label={t(`${riddance}.action`)}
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
        title={t(`${riddance}.title`, { product: reading.productName })}
        text={t(`${riddance}.text`)}
        confirmLabel={t(`${riddance}.confirm`)}
        onConfirm={() =>
          log.record({ kind: "discard", sessionId: reading.sessionId, readingId: reading.id })
        }
        onClose={() => setAsking(false)}
      />
    </>
  );
}
