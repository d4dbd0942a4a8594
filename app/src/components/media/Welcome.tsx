import type { ReactNode } from "react";
import { Stack } from "../layout/Stack.tsx";
import { Text } from "../typography/Text.tsx";
import { Logo } from "./Logo.tsx";

/** The head of a screen that comes before the tabs. */
export function Welcome({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <Stack align="center" padding={16}>
      <Logo />
      <Stack gap={4}>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text tone="muted" align="center">
          {text}
        </Text>
      </Stack>
    </Stack>
  );
}
