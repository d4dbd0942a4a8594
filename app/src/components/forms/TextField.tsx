import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { use, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Platform,
  Pressable,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from "react-native";
import type { IconName } from "#constants/icons.ts";
import { RADIUS, TOUCH, TYPE } from "#constants/theme.ts";
import { InUseContext } from "#contexts/InUseContext.ts";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import type { IconButtonProps } from "../buttons/IconButton.tsx";
import { pressable } from "../buttons/pressable.ts";
import { Icon } from "../media/Icon.tsx";
import { SheetContext } from "../sheets/SheetContext.ts";
import { Text } from "../typography/Text.tsx";
import { Labelled, type LabelledProps } from "./Labelled.tsx";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false } as const;

const KINDS = {
  text: {},
  multiline: { multiline: true },
  message: { multiline: true },
  name: { autoCapitalize: "words", autoCorrect: false },
  email: { ...VERBATIM, inputMode: "email", autoComplete: "email" },
  password: { ...VERBATIM, autoComplete: "current-password" },
  newPassword: { ...VERBATIM, autoComplete: "new-password" },
  // Not a password, or the phone would offer the person's own, for us to send to someone else.
  secret: { ...VERBATIM, autoComplete: "off" },
  code: { ...VERBATIM, autoCapitalize: "characters", autoComplete: "off" },
  verbatim: VERBATIM,
  phone: { inputMode: "tel", autoComplete: "tel" },
  digits: { inputMode: "numeric" },
  // The number pads of iOS have no minus sign.
  temperature: {
    ...VERBATIM,
    keyboardType: Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric",
  },
  search: { ...VERBATIM, role: "searchbox", enterKeyHint: "search" },
} satisfies Record<string, TextInputProps>;

export type Focusable = { focus(): void };

type InputProps = {
  ref?(input: Focusable | null | undefined): void;
  label: string;
  kind?: keyof typeof KINDS;
  value: string;
  placeholder?: string;
  /** Inside, at the right. */
  unit?: string;
  icon?: IconName;
  button?: IconButtonProps;
  maxLength?: number;
  autoFocus?: boolean;
  invalid?: boolean;
  onChange(value: string): void;
  onBlur?(): void;
  onSubmit?(): void;
};

/** A bare input, whose label is for screen readers alone. */
export function Input({
  label,
  kind = "text",
  unit,
  icon,
  button,
  invalid,
  onChange,
  onBlur,
  onSubmit,
  ...rest
}: InputProps): ReactNode {
  const { t } = useTranslation();
  const { ink, scheme, surface } = useTheme();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const noteUse = use(InUseContext);
  const Control = use(SheetContext) ? BottomSheetTextInput : TextInput;

  const secret = kind === "password" || kind === "newPassword" || kind === "secret";
  const reveal: IconButtonProps = {
    icon: revealed ? "eye-off-outline" : "eye-outline",
    label: t(revealed ? "form.hide" : "form.show"),
    onPress: () => setRevealed(!revealed),
  };
  const inner = secret ? reveal : button;
  const ring = focused ? ink.primary : surface.well;

  return (
    <View
      style={[
        styles.well,
        { backgroundColor: surface.well, borderColor: invalid ? ink.danger : ring },
      ]}
    >
      {icon && <Icon name={icon} tone="muted" />}
      <Control
        {...KINDS[kind]}
        {...rest}
        aria-label={label}
        secureTextEntry={secret && !revealed}
        keyboardAppearance={scheme}
        placeholderTextColor={ink.muted}
        cursorColor={ink.primary}
        onChange={noteUse}
        onChangeText={onChange}
        onSubmitEditing={() => onSubmit?.()}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[
          styles.input,
          "multiline" in KINDS[kind] && styles.growing,
          kind === "multiline" && styles.roomy,
          { color: ink.text },
        ]}
      />
      {unit ? (
        <Text variant="strong" tone="muted">
          {unit}
        </Text>
      ) : null}
      {inner && (
        <Pressable
          role="button"
          aria-label={inner.label}
          disabled={inner.disabled}
          onPress={() => inner.onPress()}
          style={pressable(styles.button, inner.disabled)}
        >
          <Icon name={inner.icon} tone={inner.tone ?? "muted"} />
        </Pressable>
      )}
    </View>
  );
}

export type TextFieldProps = LabelledProps & Omit<InputProps, "invalid">;

export function TextField({ hint, error, ...input }: TextFieldProps): ReactNode {
  return (
    <Labelled label={input.label} hint={hint} error={error}>
      <Input {...input} invalid={Boolean(error)} />
    </Labelled>
  );
}

export function SearchField({
  label,
  value,
  onChange,
}: Pick<InputProps, "label" | "value" | "onChange">): ReactNode {
  const { t } = useTranslation();
  const clear: IconButtonProps = {
    icon: "close-circle",
    label: t("actions.clear"),
    onPress: () => onChange(""),
  };
  return (
    <Input
      kind="search"
      icon="magnify"
      label={label}
      placeholder={label}
      value={value}
      onChange={onChange}
      button={value ? clear : undefined}
    />
  );
}

const styles = StyleSheet.create({
  well: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderRadius: RADIUS.md,
  },
  // The well draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH.min,
    padding: 0,
    fontSize: TYPE.body.fontSize,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  growing: { maxHeight: 3 * TOUCH.min, paddingVertical: 12, textAlignVertical: "top" },
  roomy: { minHeight: 2 * TOUCH.min },
  button: {
    width: TOUCH.min,
    height: TOUCH.min,
    alignItems: "center",
    justifyContent: "center",
    marginRight: -14,
  },
});
