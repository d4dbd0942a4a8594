import type { ReactNode } from "react";
import { Screen } from "#components/index.ts";

export function HomeScreen(): ReactNode {
  return <Screen title="Home" />;
}
