import type { Entry, SessionState } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Inline, Stack } from "#components/index.ts";
import { isAllTemped } from "../steps.ts";
import { ResultCard } from "./ResultCard.tsx";
import { ThumbButton } from "./ThumbButton.tsx";

type ResultProps = {
  reading: Entry<"reading">;
  state: SessionState;
  onNext(): void;
  onFinish(): void;
  /** The control that captures the next item. */
  children: ReactNode;
};

export function Result({ reading, state, onNext, onFinish, children }: ResultProps): ReactNode {
  const { t } = useTranslation("temping");
  const wasLast = isAllTemped(state);
  return (
    <>
      <ResultCard reading={reading} />
      <Stack gap={8}>
        <Inline align="stretch">
          <Button label={t("nextItem")} variant="tinted" compact grow onPress={onNext} />
          {!wasLast && (
            <Button label={t("finish")} variant="tinted" compact grow onPress={onFinish} />
          )}
        </Inline>
        {wasLast ? (
          <ThumbButton
            label={t("finish")}
            caption={t("aim.allDone")}
            icon="flag-checkered"
            onPress={onFinish}
          />
        ) : (
          children
        )}
      </Stack>
    </>
  );
}
