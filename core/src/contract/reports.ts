import type { Endpoint, Problems } from "./endpoint.ts";

export const reportEndpoints = {} as const satisfies Record<string, Endpoint>;

export const reportProblems = {} as const satisfies Problems;
