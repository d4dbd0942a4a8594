import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { cp, mkdir, mkdtemp, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";
import { onTestFinished } from "vitest";

const WORKSPACE = join(import.meta.dirname, "../..");
const run = promisify(execFile);

/** Builds the server and copies it elsewhere, beside only the packages that the build asks for. */
export async function deploy() {
  await run(process.execPath, ["esbuild.config.js"], { cwd: WORKSPACE });
  const cwd = await mkdtemp(join(tmpdir(), "holdline-"));
  await cp(join(WORKSPACE, "dist"), cwd, { recursive: true });

  const { dependencies } = JSON.parse(await readFile(join(cwd, "package.json")));
  const { packages } = JSON.parse(await readFile(join(cwd, "package-lock.json")));
  for (const name of Object.keys(dependencies)) {
    const path = `node_modules/${name}`;
    await mkdir(dirname(join(cwd, path)), { recursive: true });
    await symlink(join(WORKSPACE, packages[`server/${path}`] ? "." : "..", path), join(cwd, path));
  }

  return {
    start: (env) => start({ cwd, env }),
    operator: (args, env) => run(process.execPath, ["cli.js", ...args], { cwd, env }),
    remove: () => rm(cwd, { recursive: true }),
  };
}

/** Settles once the server listens, or has given up. */
async function start(options) {
  const child = spawn(process.execPath, ["main.js"], {
    ...options,
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exitCode = once(child, "close").then(([code]) => code);
  onTestFinished(async () => {
    child.kill("SIGKILL");
    await exitCode;
  });

  const log = [];
  const url = await new Promise((resolve) => {
    exitCode.then(() => resolve(undefined));
    createInterface(child.stdout).on("line", (line) => {
      log.push(JSON.parse(line));
      if (log.at(-1).msg === "Listening") resolve(log.at(-1).url);
    });
  });
  return { url, log, exitCode, terminate: () => child.kill("SIGTERM") };
}
