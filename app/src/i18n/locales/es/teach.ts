import type { teach as en } from "../en/teach.ts";

export const teach: typeof en = {
  reasons: {},
};
