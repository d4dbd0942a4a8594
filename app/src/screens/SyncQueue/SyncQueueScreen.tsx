import type { ReactNode } from "react";
import { Screen } from "#components/index.ts";

export function SyncQueueScreen(): ReactNode {
  return <Screen title="SyncQueue" />;
}
