import { MANAGERS, MEMBERS_AND_DEVICE, REPORT_READERS } from "#test/accessRules.ts";

export const access = {
  "GET /readings/{id}": { gets: MEMBERS_AND_DEVICE },
  "GET /restaurants/{id}/readings": { gets: MEMBERS_AND_DEVICE },
  "GET /restaurants/{id}/photos-to-check": {
    gets: REPORT_READERS,
    request: ({ session: { date } }) => ({ query: { date } }),
  },
  "GET /restaurants/{id}/review": { gets: MANAGERS },
};
