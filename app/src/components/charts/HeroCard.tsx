import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Divider } from "../layout/Card.tsx";
import { Inline, Stack } from "../layout/Stack.tsx";
import { Icon } from "../media/Icon.tsx";
import { Text } from "../typography/Text.tsx";
import { ProgressRing } from "./Progress.tsx";

type HeroCardProps = {
  title: string;
  value: number;
  target: number;
  caption?: string;
  /** Inside the ring, which shows a tick once nothing is left. */
  toGo: number;
  /** A few `Figure`s. */
  children: ReactNode;
};

/** Opens a screen with how far along something is. */
export function HeroCard({
  title,
  value,
  target,
  caption,
  toGo,
  children,
}: HeroCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Inline gap={12}>
        <Stack gap={2} grow>
          <Text variant="label" tone="muted">
            {title}
          </Text>
          <Inline gap={0} align="baseline">
            <Text variant="display" tabular>
              {value}
            </Text>
            <Text variant="title" tone="muted" tabular>
              {`\u00a0/ ${target}`}
            </Text>
          </Inline>
          {caption ? <Text variant="note">{caption}</Text> : null}
        </Stack>
        <ProgressRing value={target === 0 ? 0 : value / target} label={title}>
          {toGo === 0 && value > 0 ? (
            <Icon name="check-bold" tone="primary" size={32} />
          ) : (
            <>
              <Text variant="title" tabular>
                {toGo}
              </Text>
              <Text variant="caption" tone="muted">
                {t("toGo")}
              </Text>
            </>
          )}
        </ProgressRing>
      </Inline>
      <Divider />
      <Inline align="start">{children}</Inline>
    </Card>
  );
}
