import type { catalog as en } from "../en/catalog.ts";

export const catalog: typeof en = {
  reasons: {},
};
