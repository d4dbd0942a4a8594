import type { Endpoint, Problems } from "./endpoint.ts";

export const setupEndpoints = {} as const satisfies Record<string, Endpoint>;

export const setupProblems = {} as const satisfies Problems;
