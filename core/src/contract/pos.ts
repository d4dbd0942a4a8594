import type { Endpoint, Problems } from "./endpoint.ts";

export const posEndpoints = {} as const satisfies Record<string, Endpoint>;

export const posProblems = {} as const satisfies Problems;
