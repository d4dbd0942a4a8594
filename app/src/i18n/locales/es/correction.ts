import type { correction as en } from "../en/correction.ts";

export const correction: typeof en = {
  reasons: {},
};
