import { readdir } from "node:fs/promises";
import { expect, test } from "@playwright/test";
import { screensVisitedBy } from "./visits.ts";

test("every screen was photographed in every language", async () => {
  // Each screen's folder has its route's name.
  const screens = await readdir(new URL("../../app/src/screens", import.meta.url));

  for (const language of test.info().project.dependencies) {
    const visited = await screensVisitedBy(language);
    expect(
      screens.filter((screen) => !visited.has(screen)),
      language,
    ).toEqual([]);
  }
});
