import type { ReactNode } from "react";
import { Stack } from "../layout/Stack.tsx";
import { Text, type TextProps } from "./Text.tsx";

type CaptionedProps = Pick<TextProps, "variant" | "role" | "struck"> & {
  title: string;
  caption?: string;
  /** Under the caption. */
  children?: ReactNode;
};

/** A title over its caption, in whatever room its row has left. */
export function Captioned({
  title,
  caption,
  variant = "strong",
  children,
  ...look
}: CaptionedProps): ReactNode {
  return (
    <Stack gap={2} grow>
      <Text variant={variant} {...look}>
        {title}
      </Text>
      {caption ? (
        <Text variant="note" tone="muted">
          {caption}
        </Text>
      ) : null}
      {children}
    </Stack>
  );
}
