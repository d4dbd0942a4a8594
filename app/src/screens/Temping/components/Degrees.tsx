import type { Limits } from "@holdline/core";
import type { ReactNode } from "react";
import { Inline, Text } from "#components/index.ts";
import type { Ink } from "#constants/theme.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";

type DegreesProps = { tempF: number; limits?: Limits; tone?: Ink; small?: boolean };

/** A temperature to be read at arm's length, with its unit set smaller. */
export function Degrees({ tempF, limits, tone, small }: DegreesProps): ReactNode {
  const format = useFormat();
  return (
    <Inline gap={0} align="baseline">
      <Text variant={small ? "display" : "temperature"} tone={tone} tabular>
        {format.degrees(tempF, limits)}
      </Text>
      <Text variant={small ? "strong" : "heading"} tone={tone}>
        {`\u00a0°${format.unit}`}
      </Text>
    </Inline>
  );
}
