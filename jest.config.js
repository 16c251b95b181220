const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const UNTRANSPILED_PACKAGES = ["uniwind", "@shopify/flash-list", "@gorhom"];

const createProject = (displayName, platform, testMatch) => ({
  displayName,
  testMatch,
  preset: `jest-expo/${platform}`,
  testEnvironment: "<rootDir>/test/support/environment.js",
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
  moduleNameMapper: { "\\.css$": "<rootDir>/test/support/emptyModule.js" },
  modulePathIgnorePatterns: ["<rootDir>/dist", "<rootDir>/dev/dist"],
  transform: {
    // jest-expo leaves React Compiler off, but the app is built with it.
    "\\.[jt]sx?$": [
      "babel-jest",
      {
        presets: ["babel-preset-expo"],
        caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true },
      },
    ],
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${UNTRANSPILED_PACKAGES.join("|")}|`),
  ),
});

const APP_TESTS = ["<rootDir>/test/**/*.test.tsx"];

module.exports = {
  // The first test of a file also transforms the modules that it loads lazily.
  testTimeout: 120_000,
  projects: [
    createProject("unit", "ios", ["<rootDir>/{src,test}/**/*.test.ts"]),
    createProject("ios", "ios", [...APP_TESTS, "!**/*.android.test.tsx"]),
    createProject("android", "android", APP_TESTS),
  ],
};
