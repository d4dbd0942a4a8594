import type { Correction } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Row, Section, VerdictBadge } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { Thumbnail } from "#screens/Temping/index.ts";

export function Retemps({ correction }: { correction: Correction }): ReactNode {
  const { t } = useTranslation("correction");
  const format = useFormat();
  const { retemps, outcome, closedAt, deadline } = correction;
  if (retemps.length === 0) return null;

  return (
    <Section title={t("retemp.list")}>
      {retemps.map(({ id, at, tempF, limits, inRange, photoKey, authorName }) => {
        const passed = outcome === "resolved" && closedAt !== null && at >= closedAt;
        const inVain = inRange && !passed;
        return (
          <Row
            key={id}
            leading={<Thumbnail photoKey={photoKey} />}
            title={format.temperature(tempF, limits)}
            value={format.time(at)}
            detail={authorName}
          >
            {inVain ? (
              <Badge
                tone="amber"
                label={t(at > deadline ? "retemp.tooLate" : "retemp.notEnough")}
              />
            ) : (
              <VerdictBadge inRange={inRange} />
            )}
          </Row>
        );
      })}
    </Section>
  );
}
