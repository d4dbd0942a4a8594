import type { ReactNode } from "react";
import { Screen } from "#components/index.ts";

export function SignUpScreen(): ReactNode {
  return <Screen title="SignUp" />;
}
