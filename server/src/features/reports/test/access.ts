import { REPORT_READERS } from "#test/accessRules.ts";

export const access = {
  "GET /reports/weekly": {
    gets: REPORT_READERS,
    request: ({ id }) => ({ query: { restaurantId: id } }),
  },
};
