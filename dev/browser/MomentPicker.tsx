import { MomentChip } from "@holdline/app/src/platform/native/MomentChip.tsx";
import type { MomentPickerProps } from "@holdline/app/src/platform/ui.ts";
import type { ReactNode } from "react";
import { View } from "react-native";

// A framed page may not call showPicker(), so the browser's own button covers the chip, unseen.
const STYLES = `
  .moment, .moment::-webkit-calendar-picker-indicator {
    position: absolute; inset: 0; box-sizing: border-box; width: 100%; height: 100%; margin: 0;
    opacity: 0; cursor: pointer;
  }`;

export function MomentPicker({
  mode,
  value,
  min,
  max,
  label,
  text,
  onChange,
}: MomentPickerProps): ReactNode {
  return (
    <View>
      <style href="moment" precedence="default">
        {STYLES}
      </style>
      <MomentChip mode={mode} text={text} />
      <input
        type={mode}
        aria-label={label}
        value={value}
        min={min}
        max={max}
        required
        className="moment"
        onChange={({ target }) => target.validity.valid && onChange(target.value)}
      />
    </View>
  );
}
