import type { Endpoint, Problems } from "./endpoint.ts";

export const teamEndpoints = {} as const satisfies Record<string, Endpoint>;

export const teamProblems = {} as const satisfies Problems;
