import type { ReactNode } from "react";
import { Screen } from "#components/index.ts";

export function TeamScreen(): ReactNode {
  return <Screen title="Team" />;
}
