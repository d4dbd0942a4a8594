import type { ReactNode } from "react";
import { Screen } from "#components/index.ts";

export function TeachProductScreen(): ReactNode {
  return <Screen title="TeachProduct" />;
}
