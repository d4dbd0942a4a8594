import { ANYONE } from "#test/accessRules.ts";

const withTheCode = {
  gets: ANYONE,
  request: ({ posDisplayCode }) => ({ query: { code: posDisplayCode } }),
};

export const access = {
  "GET /pos": { gets: ANYONE },
  "GET /pos/board": withTheCode,
  "GET /pos/today": withTheCode,
};
