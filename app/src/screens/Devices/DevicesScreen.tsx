import type { ReactNode } from "react";
import { Screen } from "#components/index.ts";

export function DevicesScreen(): ReactNode {
  return <Screen title="Devices" />;
}
