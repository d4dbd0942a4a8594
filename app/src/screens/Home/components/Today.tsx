import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Figure, HeroCard } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import type { Board } from "../board.ts";

export function Today({ board: { counts, compliance } }: { board: Board }): ReactNode {
  const { t } = useTranslation("home");
  const format = useFormat();
  const { due, overdue, completed, total } = counts;
  const { percent } = compliance;

  return (
    <HeroCard
      title={t("today.title")}
      value={completed}
      target={total}
      caption={
        percent === null ? undefined : t("today.onTime", { percent: format.percent(percent) })
      }
      toGo={total - completed}
    >
      <Figure label={t("today.due")} value={due} tone="amber" />
      <Figure label={t("today.overdue")} value={overdue} tone="danger" />
      <Figure label={t("today.completed")} value={completed} tone="primary" />
    </HeroCard>
  );
}
