import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { isMatching } from "ts-pattern";
import { useErrorText } from "#contexts/LocaleProvider.tsx";
import { Banner } from "./Banner.tsx";
import { EmptyCard } from "./EmptyCard.tsx";

type ErrorProps = { error: unknown; onRetry?(): void };

const isOffline = isMatching({ reason: "unreachable" });

/** In place of content that couldn't be loaded. */
export function ErrorCard({ error, onRetry }: ErrorProps): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const shared = {
    text: errorText(error),
    action: onRetry && { label: t("actions.retry"), onPress: onRetry },
  };
  return isOffline(error) ? (
    <EmptyCard icon="cloud-off-outline" tone="amber" title={t("errors.offline")} {...shared} />
  ) : (
    <EmptyCard
      icon="alert-circle-outline"
      tone="danger"
      title={t("errors.notLoaded")}
      {...shared}
    />
  );
}

/** Beside whatever failed. Draws nothing while there is no error. */
export function ErrorBanner({ error, onRetry }: ErrorProps): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (!error) return null;
  const shared = {
    title: errorText(error),
    actions: onRetry && [{ label: t("actions.retry"), onPress: onRetry }],
  };
  return isOffline(error) ? (
    <Banner icon="cloud-off-outline" {...shared} />
  ) : (
    <Banner tone="danger" {...shared} />
  );
}
