import type { ReactNode } from "react";
import type { Ink } from "#constants/theme.ts";
import { Text } from "../typography/Text.tsx";
import { Inline } from "./Stack.tsx";

type DetailProps = { label: string; value: string; tone?: Ink };

/** One line of a card that lists facts. */
export function Detail({ label, value, tone }: DetailProps): ReactNode {
  return (
    <Inline gap={16} align="start" justify="between">
      <Text tone="muted">{label}</Text>
      <Text variant="strong" tone={tone} align="right">
        {value}
      </Text>
    </Inline>
  );
}
