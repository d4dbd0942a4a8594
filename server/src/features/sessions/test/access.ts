import { MEMBERS } from "#test/accessRules.ts";

export const access = {
  "GET /restaurants/{id}/sessions": { gets: MEMBERS },
};
