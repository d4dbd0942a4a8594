import type { ReactNode } from "react";
import { Screen } from "#components/index.ts";

export function SetupAreaScreen(): ReactNode {
  return <Screen title="SetupArea" />;
}
