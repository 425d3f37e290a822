// Packages that ship untranspiled or as ES modules only, matched by prefix.
const TRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "standard-navigation",
  "expo",
  "@expo",
  "@gorhom",
  "@mdi",
  "@shopify/flash-list",
  "make-plural",
  "react-error-boundary",
  "uuid",
];

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch,
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      // The source that Metro bundles. Babel cannot detect the worklets in the CommonJS build.
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/support/nativeMocks.js"],
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
    clearMocks: true,
  };
}

module.exports = {
  // The first test of a run also transpiles React Native.
  testTimeout: 120_000,
  projects: [
    createProject("ios", ["<rootDir>/test/**/*.test.js"]),
    createProject("android", [
      "<rootDir>/test/*.test.js",
      "<rootDir>/test/{screens,services}/*.test.js",
    ]),
  ],
};
