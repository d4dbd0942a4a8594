import { commonProblems } from "./common.ts";
import { accountEndpoints, accountProblems } from "./accounts.ts";
import { alertEndpoints } from "./alerts.ts";
import { catalogEndpoints, catalogProblems } from "./catalog.ts";
import { deviceEndpoints, deviceProblems } from "./devices.ts";
import { factEndpoints, factProblems } from "./facts.ts";
import { posEndpoints } from "./pos.ts";
import { readingEndpoints } from "./readings.ts";
import { recognitionEndpoints, recognitionProblems } from "./recognition.ts";
import { reportEndpoints } from "./reports.ts";
import { sessionEndpoints } from "./sessions.ts";
import { setupEndpoints, setupProblems } from "./setup.ts";
import { supportEndpoints } from "./support.ts";
import { teamEndpoints, teamProblems } from "./team.ts";

export * from "./accounts.ts";
export * from "./alerts.ts";
export * from "./catalog.ts";
export * from "./common.ts";
export * from "./devices.ts";
export * from "./endpoint.ts";
export * from "./facts.ts";
export * from "./pos.ts";
export * from "./readings.ts";
export * from "./recognition.ts";
export * from "./reports.ts";
export * from "./sessions.ts";
export * from "./setup.ts";
export * from "./support.ts";
export * from "./team.ts";

export const endpoints = {
  ...accountEndpoints,
  ...deviceEndpoints,
  ...setupEndpoints,
  ...teamEndpoints,
  ...factEndpoints,
  ...sessionEndpoints,
  ...readingEndpoints,
  ...recognitionEndpoints,
  ...alertEndpoints,
  ...reportEndpoints,
  ...posEndpoints,
  ...catalogEndpoints,
  ...supportEndpoints,
};
export type Endpoints = typeof endpoints;

export const problems = {
  ...commonProblems,
  ...accountProblems,
  ...deviceProblems,
  ...setupProblems,
  ...teamProblems,
  ...factProblems,
  ...recognitionProblems,
  ...catalogProblems,
};
export type Reason = keyof typeof problems;
