import type { ReactNode } from "react";
import { Screen } from "#components/index.ts";

export function LogsScreen(): ReactNode {
  return <Screen title="Logs" />;
}
