import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import { CARD_GAP, type Space } from "#constants/theme.ts";

const ALIGN = {
  start: "flex-start",
  center: "center",
  end: "flex-end",
  stretch: "stretch",
  baseline: "baseline",
} as const;
const JUSTIFY = {
  start: "flex-start",
  center: "center",
  end: "flex-end",
  between: "space-between",
} as const;

type StackProps = {
  gap?: Space;
  padding?: Space;
  align?: keyof typeof ALIGN;
  justify?: keyof typeof JUSTIFY;
  /** Takes an equal share of the room that its parent has left. */
  grow?: boolean;
  children?: ReactNode;
};

function flexStyle({
  gap,
  padding,
  align = "stretch",
  justify = "start",
  grow,
}: StackProps): ViewStyle {
  return {
    gap,
    padding,
    alignItems: ALIGN[align],
    justifyContent: JUSTIFY[justify],
    flex: grow ? 1 : undefined,
  };
}

/** Top to bottom. */
export function Stack({ gap = CARD_GAP, children, ...rest }: StackProps): ReactNode {
  return <View style={flexStyle({ gap, ...rest })}>{children}</View>;
}

/** Side by side. */
export function Inline({
  gap = 8,
  align = "center",
  wrap,
  children,
  ...rest
}: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <View
      style={[
        flexStyle({ gap, align, ...rest }),
        { flexDirection: "row", flexWrap: wrap ? "wrap" : "nowrap" },
      ]}
    >
      {children}
    </View>
  );
}
