import type { Correction } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Row, Section, VerdictBadge } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { Thumbnail } from "#screens/Temping/index.ts";

/** Readings that didn't save the food, each with why not. */
export function Attempts({ correction }: { correction: Correction }): ReactNode {
  const { t } = useTranslation("correction");
  const format = useFormat();
  const { reading, retemps, resolvedBy, deadline } = correction;
  const readings = resolvedBy
    ? [reading, ...retemps.slice(0, retemps.indexOf(resolvedBy))]
    : retemps;
  if (readings.length === 0) return null;

  return (
    <Section title={t(resolvedBy ? "retemp.earlier" : "retemp.list")}>
      {readings.map(({ id, at, tempF, limits, inRange, photoKey, authorName }) => (
        <Row
          key={id}
          leading={<Thumbnail photoKey={photoKey} />}
          title={format.temperature(tempF, limits)}
          value={format.time(at)}
          detail={authorName}
        >
          {inRange ? (
            <Badge tone="amber" label={t(at > deadline ? "retemp.tooLate" : "retemp.notEnough")} />
          ) : (
            <VerdictBadge inRange={false} />
          )}
        </Row>
      ))}
    </Section>
  );
}
