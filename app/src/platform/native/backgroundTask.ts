import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK = "holdline.catch-up";
/** The least that either system allows. Both run it later than that when they like. */
const EVERY_MINUTES = 15;

/** Call it while the entry module loads: a launch in the background mounts no component. */
export function runInBackground(work: () => Promise<void>): void {
  defineTask(TASK, async () => {
    await work();
    return BackgroundTaskResult.Success;
  });
  void registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
}
