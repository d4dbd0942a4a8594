import type { ReactNode } from "react";
import { Screen } from "#components/index.ts";

export function CallBackScreen(): ReactNode {
  return <Screen title="CallBack" />;
}
