import { addPinCrew } from "@holdline/dev/server/fixtures.ts";
import { MANAGERS, TEAM_LEADERS, WITH_PASSWORD } from "#test/accessRules.ts";

const invite = ({ id, manager }) =>
  manager.api.createInvite({ params: { id }, body: { role: "manager" } });
const aboutCrew = (body) => async (scene) => ({
  params: { userId: (await addPinCrew(scene)).id },
  body,
});

export const access = {
  "GET /restaurants/{id}/team": { gets: TEAM_LEADERS },
  "POST /restaurants/{id}/invites": {
    gets: TEAM_LEADERS,
    request: () => ({ body: { role: "manager" } }),
  },
  "DELETE /restaurants/{id}/invites/{inviteId}": {
    gets: TEAM_LEADERS,
    request: async (scene) => ({ params: { inviteId: (await invite(scene)).id } }),
  },
  "POST /invites/accept": {
    gets: { ...WITH_PASSWORD, crew: 409, manager: 409, franchisee: 409 },
    alone: true,
    request: async (scene) => ({ body: await invite(scene) }),
  },
  "POST /restaurants/{id}/crew": {
    gets: MANAGERS,
    request: () => ({ body: { name: "Test Crew" } }),
  },
  "PUT /restaurants/{id}/members/{userId}/pin": { gets: MANAGERS, request: aboutCrew({}) },
  "PUT /restaurants/{id}/members/{userId}/role": {
    gets: MANAGERS,
    request: aboutCrew({ role: "manager" }),
  },
  "DELETE /restaurants/{id}/members/{userId}": { gets: MANAGERS, request: aboutCrew() },
};
