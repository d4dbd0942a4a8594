import type { ReactNode } from "react";
import { Screen } from "#components/index.ts";

export function SetupScreen(): ReactNode {
  return <Screen title="Setup" />;
}
