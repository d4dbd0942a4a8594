import type { ReactNode } from "react";
import type { Tone } from "#constants/theme.ts";
import { Card, Divider } from "../layout/Card.tsx";
import { Inline, Stack } from "../layout/Stack.tsx";
import { Text } from "../typography/Text.tsx";
import { ProgressRing } from "./Progress.tsx";

type HeroCardProps = {
  title: string;
  value: number;
  target: number;
  caption?: string;
  tone?: Tone;
  /** Inside the ring. */
  centre: ReactNode;
  /** A few `Figure`s. */
  children: ReactNode;
};

/** Opens a screen with how far along something is. */
export function HeroCard({
  title,
  value,
  target,
  caption,
  tone,
  centre,
  children,
}: HeroCardProps): ReactNode {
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
        <ProgressRing value={target === 0 ? 0 : value / target} label={title} tone={tone}>
          {centre}
        </ProgressRing>
      </Inline>
      <Divider />
      <Inline align="start">{children}</Inline>
    </Card>
  );
}
