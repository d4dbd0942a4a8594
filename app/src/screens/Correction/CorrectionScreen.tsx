import type { ReactNode } from "react";
import { Screen } from "#components/index.ts";

export function CorrectionScreen(): ReactNode {
  return <Screen title="Correction" />;
}
