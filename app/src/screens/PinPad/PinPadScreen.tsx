import type { ReactNode } from "react";
import { Screen } from "#components/index.ts";

export function PinPadScreen(): ReactNode {
  return <Screen title="PinPad" />;
}
