const preset = require("jest-expo/jest-preset");

// These ship only ES modules, or worklets.
const needBabel = ["@gorhom/bottom-sheet", "@noble", "@shopify/flash-list", "uuid"];

module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/app", "<rootDir>/core", "<rootDir>/dev"],
  testMatch: ["**/*.test.tsx"],
  resolver: "<rootDir>/dev/jestResolver.cjs",
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  // Nearly all the time goes into compiling React Native, which each worker would do again.
  maxWorkers: 1,
  testTimeout: 60_000,
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${needBabel.join("|")}|`),
  ),
};
