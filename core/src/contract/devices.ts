import { z } from "zod";
import { idSchema, nameSchema } from "../primitives.ts";
import type { Endpoint, Problems } from "./endpoint.ts";

export const deviceEndpoints = {
  registerDevice: {
    method: "post",
    path: "/devices",
    summary: "Register a phone and get its upload token",
    body: z.object({ name: nameSchema }),
    response: z.object({ id: idSchema, deviceToken: z.string() }),
  },
} as const satisfies Record<string, Endpoint>;

export const deviceProblems = {} as const satisfies Problems;
