import type { ReactNode } from "react";
import { Screen } from "#components/index.ts";

export function AlertsScreen(): ReactNode {
  return <Screen title="Alerts" />;
}
