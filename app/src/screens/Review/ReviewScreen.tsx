import type { LocalDate } from "@holdline/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { match } from "ts-pattern";
import { ChipBar, QueryView, Screen } from "#components/index.ts";
import type { ScreenProps } from "#routes.ts";
import { dotted } from "#services/reports/wording.ts";
import { Approvals } from "./components/Approvals.tsx";
import { SetAside } from "./components/SetAside.tsx";
import { SignOff } from "./components/SignOff.tsx";
import { useReview, type Agenda } from "./hooks/useReview.ts";

/** With a date, it opens on that day's sign-off. */
export type ReviewParams = { date: LocalDate } | undefined;

const PARTS = ["approvals", "signOff", "setAside"] as const;
type Part = (typeof PARTS)[number];

export function ReviewScreen({ route }: ScreenProps<ReviewParams>): ReactNode {
  const { t } = useTranslation("logs");
  const review = useReview();
  if (review.data) return <ReviewParts agenda={review.data} date={route.params?.date} />;
  return (
    <Screen title={t("review.title")}>
      <QueryView query={review}>{() => null}</QueryView>
    </Screen>
  );
}

function ReviewParts({ agenda, date }: { agenda: Agenda; date?: LocalDate }): ReactNode {
  const { t } = useTranslation("logs");
  const [part, setPart] = useState(date ? "signOff" : mostPressing(agenda));
  const waiting = {
    approvals: agenda.toApprove.length,
    signOff: agenda.toSignOff,
    setAside: agenda.heldFacts,
  };
  const options = PARTS.map((value) => ({
    value,
    label: dotted([t(`review.parts.${value}`), waiting[value] > 0 && String(waiting[value])]),
  }));

  return (
    <Screen
      title={t("review.title")}
      body="list"
      toolbar={
        <ChipBar label={t("review.title")} options={options} value={part} onChange={setPart} />
      }
    >
      {match(part)
        .with("approvals", () => <Approvals agenda={agenda} />)
        .with("signOff", () => <SignOff firstDate={date} unsigned={agenda.unsigned} />)
        .with("setAside", () => <SetAside />)
        .exhaustive()}
    </Screen>
  );
}

function mostPressing({ toApprove, heldFacts, toSignOff }: Agenda): Part {
  if (toApprove.length > 0) return "approvals";
  if (heldFacts > 0) return "setAside";
  return toSignOff > 0 ? "signOff" : "approvals";
}
