import type { ReactNode } from "react";
import { Screen } from "#components/index.ts";

export function SummaryScreen(): ReactNode {
  return <Screen title="Summary" />;
}
