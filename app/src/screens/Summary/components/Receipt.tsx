import type { SessionState } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Banner, Row } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { PHASE_EMBLEMS } from "#screens/Temping/index.ts";

/** Who submitted the session and when it reached the server; or that it was missed. */
export function Receipt({ state }: { state: SessionState }): ReactNode {
  const { t } = useTranslation("temping");
  const format = useFormat();
  const { submit, status, late, onTimeByDeviceClock, signOff } = state;

  if (status === "missed") {
    return <Banner tone="danger" title={t("phases.missed")} text={t("summary.willBeLate")} />;
  }
  if (!submit) return null;
  return (
    <Row
      {...PHASE_EMBLEMS[late ? "late" : "done"]}
      title={t(late ? "summary.submittedLate" : "summary.submitted")}
      caption={t("summary.by", { name: submit.authorName, time: format.dateTime(submit.at) })}
    >
      {submit.receivedAt ? (
        <Badge
          icon="cloud-check-outline"
          label={t("summary.syncedAt", { time: format.dateTime(submit.receivedAt) })}
        />
      ) : (
        <Badge tone="amber" icon="cloud-upload-outline" label={t("summary.notSynced")} />
      )}
      {onTimeByDeviceClock && <Badge label={t("summary.byDeviceClock")} />}
      {submit.timeUnverified && <Badge tone="amber" label={t("summary.timeUnverified")} />}
      {signOff && (
        <Badge tone="primary" label={t("summary.signedOff", { name: signOff.authorName })} />
      )}
    </Row>
  );
}
