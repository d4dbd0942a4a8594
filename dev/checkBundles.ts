import { readdir, readFile, stat } from "node:fs/promises";
import path from "node:path";
import { z } from "zod";
import { ROOT, runExpo } from "./web/expo.ts";

const PLATFORMS = ["ios", "android"];
const OUTPUT = path.join(ROOT, "app/dist");

const ENTRY = "/app/index.ts";
const NOT_FOR_PHONES =
  /^\/(dev|e2e|bench|server)\/|^\/(app|core)\/.*(\/test\/|\.test\.)|\/node_modules\/(react-native-web|react-dom)\//;

async function check(platform: string): Promise<void> {
  const folder = path.join(OUTPUT, "_expo/static/js", platform);
  const [bundle = ""] = (await readdir(folder)).filter((name) => !name.endsWith(".map"));
  const map = await readFile(path.join(folder, `${bundle}.map`), "utf8");
  const { sources } = z.object({ sources: z.array(z.string()) }).parse(JSON.parse(map));

  // Were the paths ever written another way, the search below would find nothing and pass.
  if (!sources.includes(ENTRY))
    throw new Error(`The ${platform} source map does not list ${ENTRY}`);
  const strays = sources.filter((source) => NOT_FOR_PHONES.test(source));
  if (strays.length > 0)
    throw new Error(`The ${platform} bundle must not hold:\n${strays.join("\n")}`);

  const megabytes = ((await stat(path.join(folder, bundle))).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, ${megabytes} MB, nothing from dev/`);
}

process.env.HOLDLINE_API_URL ??= "https://holdline.invalid";
await runExpo("app", [
  "export",
  ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
  ...["--source-maps", "--output-dir", OUTPUT],
  // React Native ships no Hermes compiler for Linux on Arm.
  ...(process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : []),
]);
for (const platform of PLATFORMS) await check(platform);
