import type { Instant, LoggedReading } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "#components/index.ts";
import { useErrorText, useFormat } from "#contexts/LocaleProvider.tsx";
import { useAuth, useMay } from "#hooks/useAuth.ts";
import { usePhotosToCheck } from "#hooks/useRecords.ts";

/** What each of its badges means, where a word isn't enough. */
export function ReadingNotices({ reading }: { reading: LoggedReading }): ReactNode {
  const { t } = useTranslation("logs");
  const format = useFormat();
  const errorText = useErrorText();
  const mayManage = useMay("manage");
  const isOwn = useAuth().person?.id === reading.authorId;
  const checkPhoto = usePhotosToCheck(reading.date).includes(reading.id);
  const { voided, refusal, approval } = reading;
  const act = ({ authorName, at }: { authorName: string; at: Instant }) => ({
    name: authorName,
    when: format.dateTime(at),
  });

  return (
    <>
      {voided && (
        <Banner
          tone="muted"
          icon="cancel"
          title={t("reading.voidedBy", act(voided))}
          text={voided.reason}
        />
      )}
      {refusal && (
        <Banner tone="danger" title={t("marks.refused")} text={errorText({ reason: refusal })} />
      )}
      {approval && <Banner tone="primary" title={t("reading.approvedBy", act(approval))} />}
      {reading.awaitsApproval && (isOwn || !mayManage) && (
        <Banner
          icon="account-clock-outline"
          title={t(isOwn && mayManage ? "reading.ownReading" : "reading.needsManager")}
        />
      )}
      {reading.timeUnverified && (
        <Banner icon="clock-alert-outline" title={t("reading.timeUnverified")} />
      )}
      {reading.failsLimitsInForce && <Banner title={t("reading.failsLimitsInForce")} />}
      {checkPhoto && !voided && (
        <Banner
          tone="muted"
          icon="image-search-outline"
          title={t("marks.checkPhoto")}
          text={t("reading.checkPhoto", { product: reading.productName })}
        />
      )}
    </>
  );
}
