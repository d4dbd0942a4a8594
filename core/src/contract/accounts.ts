import type { Endpoint, Problems } from "./endpoint.ts";

export const accountEndpoints = {} as const satisfies Record<string, Endpoint>;

export const accountProblems = {} as const satisfies Problems;
