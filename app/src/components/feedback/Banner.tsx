import type { ReactNode } from "react";
import { View } from "react-native";
import type { IconName } from "#constants/icons.ts";
import type { Tone } from "#constants/theme.ts";
import { Button, type Action } from "../buttons/Button.tsx";
import { Card } from "../layout/Card.tsx";
import { Inline, Stack } from "../layout/Stack.tsx";
import { Icon } from "../media/Icon.tsx";
import { Text } from "../typography/Text.tsx";

type BannerProps = { tone?: Tone; icon?: IconName; title: string; text?: string } & (
  { actions?: Action[]; onPress?: never } | { onPress(): void; actions?: never }
);

const ICONS: Partial<Record<Tone, IconName>> = {
  primary: "check-circle-outline",
  amber: "alert-outline",
  danger: "alert-circle-outline",
};

export function Banner({
  tone = "amber",
  icon,
  title,
  text,
  actions,
  onPress,
}: BannerProps): ReactNode {
  return (
    <View role={tone === "danger" ? "alert" : "status"} aria-live="polite">
      <Card tone={tone} onPress={onPress}>
        <Inline gap={12} align={text && !onPress ? "start" : "center"}>
          <Icon name={icon ?? ICONS[tone] ?? "information-outline"} tone={tone} />
          <Stack gap={2} grow>
            <Text variant={text ? "strong" : "label"}>{title}</Text>
            {text ? <Text variant="note">{text}</Text> : null}
          </Stack>
          {onPress && <Icon name="chevron-right" tone={tone} />}
        </Inline>
        {actions?.length ? (
          <Inline align="stretch">
            {actions.map((action, index) => (
              <Button
                key={action.label}
                {...action}
                // Amber that is dark enough to carry a label is brown.
                tone={tone === "amber" ? "primary" : tone}
                variant={index === 0 ? "filled" : "plain"}
                compact
                grow
              />
            ))}
          </Inline>
        ) : null}
      </Card>
    </View>
  );
}
