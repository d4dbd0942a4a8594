import type { ReactNode } from "react";
import type { IconName } from "#constants/icons.ts";
import type { Tone } from "#constants/theme.ts";
import { Button, type Action } from "../buttons/Button.tsx";
import { Card } from "../layout/Card.tsx";
import { Stack } from "../layout/Stack.tsx";
import { IconTile } from "../media/Icon.tsx";
import { Text } from "../typography/Text.tsx";

type EmptyCardProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  text?: string;
  action?: Action;
};

export function EmptyCard({ icon, tone, title, text, action }: EmptyCardProps): ReactNode {
  return (
    <Card padding={24} gap={16}>
      <Stack align="center">
        <IconTile icon={icon} tone={tone} size={56} />
        <Stack gap={4}>
          <Text variant="strong" align="center">
            {title}
          </Text>
          {text ? (
            <Text variant="note" tone="muted" align="center">
              {text}
            </Text>
          ) : null}
        </Stack>
      </Stack>
      {action && <Button {...action} />}
    </Card>
  );
}
