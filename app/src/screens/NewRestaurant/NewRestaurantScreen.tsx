import type { ReactNode } from "react";
import { Screen } from "#components/index.ts";

export function NewRestaurantScreen(): ReactNode {
  return <Screen title="NewRestaurant" />;
}
