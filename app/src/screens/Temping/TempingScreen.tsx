import type { ReactNode } from "react";
import { Screen } from "#components/index.ts";

export function TempingScreen(): ReactNode {
  return <Screen title="Temping" />;
}
