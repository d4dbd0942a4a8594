import type { Endpoint, Problems } from "./endpoint.ts";

export const alertEndpoints = {} as const satisfies Record<string, Endpoint>;

export const alertProblems = {} as const satisfies Problems;
