import type { SessionState } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Banner, Row } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { PHASE_EMBLEMS } from "#screens/Temping/index.ts";

/** Who submitted the session and when it reached the server; or that it was missed. */
export function Receipt({ state }: { state: SessionState }): ReactNode {
  const { t } = useTranslation(["temping", "logs"]);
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
          label={t("logs:session.syncedAt", { when: format.dateTime(submit.receivedAt) })}
        />
      ) : (
        <Badge tone="amber" icon="cloud-upload-outline" label={t("logs:marks.unsent")} />
      )}
      {onTimeByDeviceClock && <Badge label={t("logs:session.byDeviceClock")} />}
      {submit.timeUnverified && <Badge tone="amber" label={t("logs:marks.timeUnverified")} />}
      {signOff && (
        <Badge
          tone="primary"
          label={t("logs:session.signedOffBy", {
            name: signOff.authorName,
            when: format.dateTime(signOff.at),
          })}
        />
      )}
    </Row>
  );
}
