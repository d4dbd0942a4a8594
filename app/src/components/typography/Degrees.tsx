import type { Limits } from "@holdline/core";
import type { ReactNode } from "react";
import type { Ink } from "#constants/theme.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { Inline } from "../layout/Stack.tsx";
import { Text } from "./Text.tsx";

type DegreesProps = {
  /** Null shows a dash. */
  tempF: number | null;
  limits?: Limits;
  tone?: Ink;
  small?: boolean;
  struck?: boolean;
};

/** A temperature to be read at arm's length, with its unit set smaller. */
export function Degrees({ tempF, limits, tone, small, struck }: DegreesProps): ReactNode {
  const format = useFormat();
  return (
    <Inline gap={0} align="baseline">
      <Text variant={small ? "display" : "temperature"} tone={tone} struck={struck} tabular>
        {tempF === null ? "–" : format.degrees(tempF, limits)}
      </Text>
      <Text variant={small ? "strong" : "heading"} tone={tone}>
        {`\u00a0°${format.unit}`}
      </Text>
    </Inline>
  );
}
