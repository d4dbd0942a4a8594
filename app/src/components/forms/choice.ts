import type { IconName } from "#constants/icons.ts";
import type { Tone } from "#constants/theme.ts";

export type Option<Value> = {
  value: Value;
  label: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
};

/** What every control for picking one of a few takes. */
export type ChoiceProps<Value> = {
  /** The group's name for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
};
