import type { Endpoint, Problems } from "./endpoint.ts";

export const recognitionEndpoints = {} as const satisfies Record<string, Endpoint>;

export const recognitionProblems = {} as const satisfies Problems;
