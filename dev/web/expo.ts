import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import path from "node:path";

export const ROOT = path.resolve(import.meta.dirname, "../..");

/** Expo's command line, kept from calling home and from announcing itself on the network. */
export function spawnExpo(workspace: "app" | "dev", args: string[]): ChildProcess {
  const cli = createRequire(import.meta.url).resolve("expo/bin/cli");
  return spawn(process.execPath, [cli, ...args], {
    cwd: path.join(ROOT, workspace),
    stdio: ["ignore", "ignore", "inherit"],
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
  });
}

export async function runExpo(workspace: "app" | "dev", args: string[]): Promise<void> {
  const [code] = await once(spawnExpo(workspace, args), "exit");
  if (code !== 0) throw new Error(`"expo ${args.join(" ")}" failed in ${workspace}/`);
}
