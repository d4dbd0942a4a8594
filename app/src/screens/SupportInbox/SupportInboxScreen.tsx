import type { ReactNode } from "react";
import { Screen } from "#components/index.ts";

export function SupportInboxScreen(): ReactNode {
  return <Screen title="SupportInbox" />;
}
