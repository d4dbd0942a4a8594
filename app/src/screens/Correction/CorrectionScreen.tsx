import { correctionOf, failuresIn, SECOND_MS } from "@holdline/core";
import { usePreventRemove } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { match } from "ts-pattern";
import { EmptyCard, Screen } from "#components/index.ts";
import { useEntries } from "#hooks/useLog.ts";
import { useNow } from "#hooks/useNow.ts";
import type { ScreenProps } from "#routes.ts";
import { Retemp } from "./components/Retemp.tsx";
import { StepPhoto } from "./components/StepPhoto.tsx";
import { Workflow } from "./components/Workflow.tsx";
import type { CorrectionParams } from "./index.ts";

type Page = { kind: "workflow" } | { kind: "retemp" } | { kind: "photo"; stepIndex: number };

export function CorrectionScreen({ route }: ScreenProps<CorrectionParams>): ReactNode {
  return <Pages key={route.params.readingId} {...route.params} />;
}

function Pages({ readingId }: CorrectionParams): ReactNode {
  const { t } = useTranslation("correction");
  const entries = useEntries();
  const now = useNow(SECOND_MS);
  const [page, setPage] = useState<Page>({ kind: "workflow" });
  const back = () => setPage({ kind: "workflow" });
  // The system's own way back closes the camera, as the header's does.
  usePreventRemove(page.kind !== "workflow", back);

  const failed = failuresIn(entries).find(({ id }) => id === readingId);
  if (!failed) {
    return (
      <Screen title={t("title")}>
        <EmptyCard icon="check-circle-outline" title={t("gone")} text={t("goneText")} />
      </Screen>
    );
  }

  const correction = correctionOf(failed, entries, now);
  return match(page)
    .with({ kind: "workflow" }, () => (
      <Workflow
        correction={correction}
        now={now}
        onRetemp={() => setPage({ kind: "retemp" })}
        onPhoto={(stepIndex) => setPage({ kind: "photo", stepIndex })}
      />
    ))
    .with({ kind: "retemp" }, () => <Retemp correction={correction} onDone={back} />)
    .with({ kind: "photo" }, ({ stepIndex }) => (
      <StepPhoto reading={failed} stepIndex={stepIndex} onDone={back} />
    ))
    .exhaustive();
}
