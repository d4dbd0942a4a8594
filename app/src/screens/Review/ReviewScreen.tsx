import type { ReactNode } from "react";
import { Screen } from "#components/index.ts";

export function ReviewScreen(): ReactNode {
  return <Screen title="Review" />;
}
