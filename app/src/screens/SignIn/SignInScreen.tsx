import type { ReactNode } from "react";
import { Screen } from "#components/index.ts";

export function SignInScreen(): ReactNode {
  return <Screen title="SignIn" />;
}
