import type { ReactNode } from "react";
import { Stack } from "../layout/Stack.tsx";
import { Text } from "../typography/Text.tsx";

export type LabelledProps = { label: string; hint?: string; error?: string };

/** A control with its label above, and its error or hint below. */
export function Labelled({
  label,
  hint,
  error,
  children,
}: LabelledProps & { children: ReactNode }): ReactNode {
  return (
    <Stack gap={4}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="label" tone="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="note" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
