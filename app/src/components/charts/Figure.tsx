import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, type Tone } from "#constants/theme.ts";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { Inline, Stack } from "../layout/Stack.tsx";
import { Text } from "../typography/Text.tsx";

type FigureProps = { label: string; value: string | number; tone: Tone };

/** A number over its dotted name. A few share an `Inline`. */
export function Figure({ label, value, tone }: FigureProps): ReactNode {
  const { ink } = useTheme();
  return (
    <Stack gap={0} grow>
      <Text variant="title" tabular>
        {value}
      </Text>
      <Inline gap={4}>
        <View
          style={{ width: 8, height: 8, borderRadius: RADIUS.round, backgroundColor: ink[tone] }}
        />
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      </Inline>
    </Stack>
  );
}
