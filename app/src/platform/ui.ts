import type { ComponentType } from "react";
import type { Cancel } from "./system.ts";

export type MomentPickerProps = {
  /** Values are `yyyy-MM-dd` for a date and `HH:mm` for a time, so no time zone touches them. */
  mode: "date" | "time";
  value: string;
  min?: string;
  max?: string;
  /** Its name for screen readers. */
  label: string;
  /** The value as the reader's language writes it. */
  text: string;
  language: string;
  onChange(value: string): void;
};

export type Ui = {
  /** A compact control that shows the value and opens the system's picker. */
  MomentPicker: ComponentType<MomentPickerProps>;
  haptic(kind: "tap" | "success" | "error"): void;
  keepAwake(): Cancel;
};
