import { ANYONE } from "./accessRules.ts";

export const access = {
  "GET /health": { gets: ANYONE },
  "GET /openapi.json": { gets: ANYONE },
};
