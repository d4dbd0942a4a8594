import { cp, readFile, rm, writeFile } from "node:fs/promises";
import { build } from "esbuild";

const readJson = async (path) => JSON.parse(await readFile(path, "utf8"));

const { name, version, dependencies } = await readJson("package.json");
const { engines } = await readJson("../package.json");
// Core is TypeScript source, so it goes into the bundle. The rest is installed beside it.
const { "@holdline/core": _core, esbuild: _esbuild, ...installed } = dependencies;

await rm("dist", { recursive: true, force: true });
await build({
  entryPoints: {
    main: "src/main.ts",
    cli: "src/cli/main.ts",
    recognitionWorker: "src/features/recognition/model/recognitionWorker.ts",
    workbookWorker: "src/features/catalog/guide/workbookWorker.ts",
  },
  outdir: "dist",
  bundle: true,
  external: Object.keys(installed),
  platform: "node",
  target: "node20",
  format: "esm",
  sourcemap: true,
  logLevel: "info",
});

const scripts = {
  // Without `exec`, the shell would keep SIGTERM from the server.
  start: "exec node --enable-source-maps main.js",
  operator: "node --enable-source-maps cli.js",
  model: "node cli.js fetch-model",
};
const manifest = { name, version, private: true, type: "module", engines, scripts };
await writeFile(
  "dist/package.json",
  JSON.stringify({ ...manifest, dependencies: installed }, null, 2),
);
await cp("migrations", "dist/migrations", { recursive: true });
// From the workspace's lock, `npm install` takes the tested versions and drops what isn't needed.
for (const file of ["package-lock.json", ".npmrc"]) await cp(`../${file}`, `dist/${file}`);
