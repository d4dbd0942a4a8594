import type { ReactNode } from "react";
import { Screen } from "#components/index.ts";

export function SupportScreen(): ReactNode {
  return <Screen title="Support" />;
}
