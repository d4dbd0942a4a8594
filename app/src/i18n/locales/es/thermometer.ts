import type { thermometer as en } from "../en/thermometer.ts";

export const thermometer: typeof en = {
  reasons: {},
};
