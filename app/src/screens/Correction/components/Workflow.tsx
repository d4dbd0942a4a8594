import { findArea, isUnresolved, type Correction, type Instant } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Screen } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useSetup } from "#hooks/useLog.ts";
import { ResultCard } from "#screens/Temping/index.ts";
import { dotted } from "#services/reports/wording.ts";
import { Advice } from "./Advice.tsx";
import { Attempts } from "./Attempts.tsx";
import { Outcomes } from "./Outcomes.tsx";
import { Steps } from "./Steps.tsx";
import { TimeLeft } from "./TimeLeft.tsx";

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
  const { reading, resolvedBy } = correction;
  const area = findArea(useSetup(), reading.areaId);

  return (
    <Screen
      title={t("title")}
      subtitle={dotted([area?.name, format.time(reading.at)])}
      toolbar={correction.nextAttempt && <TimeLeft correction={correction} now={now} />}
      footer={<Outcomes correction={correction} onRetemp={onRetemp} />}
    >
      <ResultCard reading={resolvedBy ?? reading} />
      <Advice correction={correction} />
      <Attempts correction={correction} />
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
