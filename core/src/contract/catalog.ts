import type { Endpoint, Problems } from "./endpoint.ts";

export const catalogEndpoints = {} as const satisfies Record<string, Endpoint>;

export const catalogProblems = {} as const satisfies Problems;
