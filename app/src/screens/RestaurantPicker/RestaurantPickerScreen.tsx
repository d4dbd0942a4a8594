import type { ReactNode } from "react";
import { Screen } from "#components/index.ts";

export function RestaurantPickerScreen(): ReactNode {
  return <Screen title="RestaurantPicker" />;
}
