import type { ReactNode } from "react";
import { Screen } from "#components/index.ts";

export function ThermometerScreen(): ReactNode {
  return <Screen title="Thermometer" />;
}
