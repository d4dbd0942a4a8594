import type { ReactNode } from "react";
import { Screen } from "#components/index.ts";

export function SettingsScreen(): ReactNode {
  return <Screen title="Settings" />;
}
