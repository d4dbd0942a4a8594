import type { Endpoint, Problems } from "./endpoint.ts";

export const readingEndpoints = {} as const satisfies Record<string, Endpoint>;

export const readingProblems = {} as const satisfies Problems;
