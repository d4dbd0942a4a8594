import type { ReactNode } from "react";
import { Screen } from "#components/index.ts";

export function ReadingScreen(): ReactNode {
  return <Screen title="Reading" />;
}
