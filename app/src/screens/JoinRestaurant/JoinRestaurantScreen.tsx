import type { ReactNode } from "react";
import { Screen } from "#components/index.ts";

export function JoinRestaurantScreen(): ReactNode {
  return <Screen title="JoinRestaurant" />;
}
