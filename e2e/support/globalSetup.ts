export { ensureWebBuild as default } from "@holdline/dev/web/build.ts";
