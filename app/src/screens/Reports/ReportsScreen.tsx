import type { ReactNode } from "react";
import { Screen } from "#components/index.ts";

export function ReportsScreen(): ReactNode {
  return <Screen title="Reports" />;
}
