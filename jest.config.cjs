const preset = require("jest-expo/jest-preset");

const esmOnly = ["@noble", "@shopify/flash-list", "uuid"];

module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/app", "<rootDir>/core", "<rootDir>/dev"],
  testMatch: ["**/*.test.tsx"],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  // Nearly all the time goes into compiling React Native, which each worker would do again.
  maxWorkers: 1,
  testTimeout: 60_000,
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${esmOnly.join("|")}|`),
  ),
};
