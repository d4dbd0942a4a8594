import type { temping as en } from "../en/temping.ts";

export const temping: typeof en = {
  reasons: {},
};
