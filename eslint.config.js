import expo from "eslint-config-expo/flat.js";
import prettier from "eslint-config-prettier/flat";
import { defineConfig, globalIgnores } from "eslint/config";

const tests = ["**/*.test.*", "**/test/**", "e2e/**"];

const outsideApp = "^@holdline/(server|dev)";
const outsideServer = "^@holdline/(app|dev)";
const adapters = "^#platform/native/";
const userInterface = "^(react$|react-native|expo|#(screens|hooks|contexts|components)/)";

/** Imports run one way; docs/architecture.md has the picture. A later layer replaces an earlier. */
function layer(files, ...forbidden) {
  const patterns = forbidden.map((regex) => ({ regex, message: "Imports run one way." }));
  return {
    files: [files],
    ignores: tests,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

export default defineConfig([
  globalIgnores(["**/dist", "**/.cache", "**/.expo", "test-results"]),
  expo,
  prettier,
  {
    settings: { "import/ignore": ["node_modules"] },
    rules: {
      // The compiler and the test runners already resolve imports, and many times faster.
      "import/default": "off",
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: tests,
    rules: {
      "@typescript-eslint/consistent-type-definitions": ["error", "type"],
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  { files: ["**/*.d.ts"], rules: { "@typescript-eslint/consistent-type-definitions": "off" } },
  { files: ["**/*.cjs"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["{core,server,bench,e2e}/**"],
    rules: { "react-hooks/rules-of-hooks": "off", "expo/no-env-var-destructuring": "off" },
  },

  layer("core/**", "^(@holdline/|node:|react)"),

  layer("app/**", outsideApp),
  layer("app/src/**", outsideApp, adapters),
  layer("app/src/screens/**", outsideApp, adapters, "^#db/"),
  layer("app/src/{hooks,contexts}/**", outsideApp, adapters, "^#(screens|db)/"),
  layer("app/src/components/**", outsideApp, adapters, "^#(screens|services|db|api)/"),
  layer("app/src/services/**", outsideApp, adapters, userInterface),
  layer("app/src/{db,api}/**", outsideApp, adapters, userInterface, "^#services/"),
  layer("app/src/platform/**", outsideApp, "^#(screens|hooks|services|db|api)/"),

  layer("server/**", outsideServer),
  layer("server/src/features/**", outsideServer, "^#(facts|jobs|cli)/"),
  layer("server/src/{db,http}/**", outsideServer, "^#(facts|jobs|cli|features)/"),
  {
    files: ["{core,server}/src/**"],
    ignores: tests,
    rules: { "import/no-cycle": ["error", { ignoreExternal: true }] },
  },
]);
