import type { ReactNode } from "react";
import { Screen } from "#components/index.ts";

export function ResetPasswordScreen(): ReactNode {
  return <Screen title="ResetPassword" />;
}
