/**
 * The status that each kind of caller gets. A feature's `test/access.ts` gives each of its routes
 * one of these as `gets`, and a `request(scene, caller)` if it takes more than the path's id.
 * A route that spoils the scene for the next says `alone`.
 */
export const ANYONE = {
  crew: 200,
  manager: 200,
  franchisee: 200,
  /** A manager, signed in by PIN on the linked device. */
  pin: 200,
  /** Another restaurant's manager. */
  outsider: 200,
  /** A former manager. */
  removed: 200,
  support: 200,
  device: 200,
  unlinked: 200,
  nobody: 200,
};

const NOT_DEVICES = { device: 403, unlinked: 403 };

export const ANY_TOKEN = { ...ANYONE, nobody: 401 };
export const SIGNED_IN = { ...ANY_TOKEN, ...NOT_DEVICES };
export const WITH_PASSWORD = { ...SIGNED_IN, pin: 403 };

export const NO_ONE = {
  ...Object.fromEntries(Object.keys(ANYONE).map((kind) => [kind, 403])),
  nobody: 401,
};
export const DEVICES = { ...NO_ONE, device: 200, unlinked: 200 };

export const MEMBERS_AND_DEVICE = {
  ...ANY_TOKEN,
  outsider: 404,
  removed: 404,
  support: 404,
  unlinked: 404,
};
export const MEMBERS = { ...MEMBERS_AND_DEVICE, ...NOT_DEVICES };
export const REPORT_READERS = { ...MEMBERS, crew: 403 };
export const TEAM_LEADERS = { ...REPORT_READERS, pin: 403 };
export const MANAGERS = { ...TEAM_LEADERS, franchisee: 403 };
