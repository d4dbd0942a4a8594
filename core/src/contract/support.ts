import type { Endpoint, Problems } from "./endpoint.ts";

export const supportEndpoints = {} as const satisfies Record<string, Endpoint>;

export const supportProblems = {} as const satisfies Problems;
