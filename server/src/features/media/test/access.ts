import { uniquePhoto } from "@holdline/dev/server/fixtures.ts";
import { ANY_TOKEN, MEMBERS_AND_DEVICE } from "#test/accessRules.ts";

export const access = {
  "POST /media": { gets: ANY_TOKEN, request: async () => ({ file: await uniquePhoto() }) },
  "GET /media/{key}": {
    gets: MEMBERS_AND_DEVICE,
    request: ({ reading }) => ({ params: { key: reading.photoKey } }),
  },
};
