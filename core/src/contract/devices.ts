import type { Endpoint, Problems } from "./endpoint.ts";

export const deviceEndpoints = {} as const satisfies Record<string, Endpoint>;

export const deviceProblems = {} as const satisfies Problems;
