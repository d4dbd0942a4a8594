// The process that runs the model. It answers one task at a time, and ends with its parent.
import { loadTermVectors, lookOf, type LiveLook } from "./look.ts";
import { loadTowers, type Pixels } from "./towers.ts";
import type { Vector } from "./vectors.ts";

export type Task = Pixels | string;
export type AnswerTo<T extends Task> = T extends string ? Vector : LiveLook;

const [folder = ""] = process.argv.slice(2);
const towers = await loadTowers(folder);
const terms = await loadTermVectors(folder, towers);

function send(message: AnswerTo<Task> | "ready"): void {
  process.send?.(message, (parentGone: Error | null) => parentGone && process.exit());
}

process.on("message", async (task: Task) => {
  if (typeof task === "string") send(await towers.embedText(task));
  else send(lookOf(await towers.embedImage(task), terms));
});
send("ready");
