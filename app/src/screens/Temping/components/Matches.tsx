import type { Product } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { match } from "ts-pattern";
import { pressable } from "#components/buttons/pressable.ts";
import { Icon, Inline, Text } from "#components/index.ts";
import { GUTTER, RADIUS, TOUCH } from "#constants/theme.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import type { Recognition } from "#services/capture/index.ts";
import type { Choice } from "../steps.ts";
import { ThumbButton } from "./ThumbButton.tsx";

type MatchesProps = {
  recognition: Recognition | null;
  choices: Choice[];
  onPick(product: Product): void;
};

const GAP = 8;

/** The same height whatever the answer, so that its arrival moves nothing. */
export function Matches({ recognition, ...rest }: MatchesProps): ReactNode {
  const { t } = useTranslation("temping");
  const { ink } = useTheme();
  const { fontScale } = useWindowDimensions();
  const height = (TOUCH.min + TOUCH.thumb) * Math.max(1, Math.sqrt(fontScale)) + GAP;

  return (
    <View
      role="group"
      aria-label={t("pick.matches")}
      aria-live="polite"
      style={[styles.slot, { height }]}
    >
      {match(recognition)
        .with(null, () => (
          <Note title={t("pick.recognizing")} text={t("pick.recognizingText")}>
            <ActivityIndicator aria-hidden color={ink.primary} />
          </Note>
        ))
        .with({ kind: "unsure" }, () => (
          <Note title={t("pick.unsure")} text={t("pick.fromList")}>
            <Icon name="help-circle-outline" tone="muted" />
          </Note>
        ))
        .with({ kind: "unavailable" }, () => (
          <Note title={t("pick.unavailable")} text={t("pick.fromList")}>
            <Icon name="cloud-off-outline" tone="muted" />
          </Note>
        ))
        .with({ kind: "confident" }, (found) => <Suggestions {...found} {...rest} />)
        .exhaustive()}
    </View>
  );
}

type SuggestionsProps = Extract<Recognition, { kind: "confident" }> &
  Omit<MatchesProps, "recognition">;

function Suggestions({ best, others, choices, onPick }: SuggestionsProps): ReactNode {
  const { t } = useTranslation("temping");
  const { tint } = useTheme();
  const format = useFormat();
  const again = choices.some(({ product, temped }) => temped && product.id === best.product.id);
  // Rounded down, so that a guess never reads as a certainty.
  const percent = format.percent(Math.min(Math.floor(best.confidence * 100), 99));

  return (
    <>
      <Inline gap={GAP} align="stretch" grow>
        {others.map(({ product }) => (
          <Pressable
            key={product.id}
            role="button"
            onPress={() => onPick(product)}
            style={pressable([styles.runnerUp, { backgroundColor: tint.primary }])}
          >
            <Text variant="label" tone="primary" align="center" lines={2}>
              {product.name}
            </Text>
          </Pressable>
        ))}
      </Inline>
      <ThumbButton
        label={best.product.name}
        name={t("pick.confirm", { product: best.product.name })}
        caption={again ? t("pick.temped") : t("pick.confidence", { percent })}
        icon="check-bold"
        onPress={() => onPick(best.product)}
      />
    </>
  );
}

type NoteProps = { title: string; text: string; children: ReactNode };

function Note({ title, text, children }: NoteProps): ReactNode {
  const { surface } = useTheme();
  return (
    <View style={[styles.note, { borderColor: surface.well }]}>
      {children}
      <Text variant="strong" align="center" lines={1}>
        {title}
      </Text>
      <Text variant="note" tone="muted" align="center" lines={2}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { gap: GAP },
  runnerUp: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 12,
    borderRadius: RADIUS.md,
  },
  note: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: GUTTER,
    borderWidth: 2,
    borderStyle: "dashed",
    borderRadius: RADIUS.lg,
  },
});
