import { findArea, loggedReadings, type SessionState } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen, Section } from "#components/index.ts";
import { useMay } from "#hooks/useAuth.ts";
import { useSession, useSetup } from "#hooks/useLog.ts";
import { useNow } from "#hooks/useNow.ts";
import type { ScreenProps } from "#routes.ts";
import { CorrectionRow } from "#screens/Correction/index.ts";
import { SessionGone, useSessionWords } from "#screens/Temping/index.ts";
import { dotted } from "#services/reports/wording.ts";
import { Items } from "./components/Items.tsx";
import { Receipt } from "./components/Receipt.tsx";
import { Submit } from "./components/Submit.tsx";
import { Tally } from "./components/Tally.tsx";
import type { SummaryParams } from "./index.ts";

export function SummaryScreen({ route }: ScreenProps<SummaryParams>): ReactNode {
  const state = useSession(route.params.sessionId);
  return state ? <Summary state={state} /> : <SessionGone />;
}

function Summary({ state }: { state: SessionState }): ReactNode {
  const { t } = useTranslation("temping");
  const now = useNow();
  const words = useSessionWords(now);
  const area = findArea(useSetup(), state.session.areaId);
  const editable = useMay("capture") && !state.submit;
  const readings = loggedReadings(state.entries, now).filter(
    ({ parentReadingId }) => parentReadingId === null,
  );

  return (
    <Screen
      title={t("summary.title")}
      subtitle={dotted([area?.name, words.name(state)])}
      footer={editable && <Submit state={state} />}
    >
      <Tally state={state} />
      <Receipt state={state} />
      {state.corrections.length > 0 && (
        <Section title={t("summary.corrections")}>
          {state.corrections.map((correction) => (
            <CorrectionRow key={correction.reading.id} correction={correction} />
          ))}
        </Section>
      )}
      <Items state={state} readings={readings} editable={editable} />
    </Screen>
  );
}
