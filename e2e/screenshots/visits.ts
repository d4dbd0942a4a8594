import { appendFile, mkdir, readFile } from "node:fs/promises";
import path from "node:path";
import { test } from "@playwright/test";

// Playwright empties this folder before each run, so an earlier run's visits never count.
const folder = () => test.info().project.outputDir;
const logOf = (project: string) => path.join(folder(), `visits.${project}.txt`);

export async function noteVisit(screen: string) {
  await mkdir(folder(), { recursive: true });
  await appendFile(logOf(test.info().project.name), `${screen}\n`);
}

export async function screensVisitedBy(project: string) {
  return new Set((await readFile(logOf(project), "utf8")).split("\n"));
}
