// Keeps Node's fetch classes, which the in-memory API uses, in place of Expo's native ones.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "tamagui",
  "@tamagui",
  "@shopify/flash-list",
  "marked",
];

function buildProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    modulePathIgnorePatterns: ["<rootDir>/(server|e2e|dist)/"],
    // Reading a global is slow in Jest's sandbox, and each render reads these many times.
    sandboxInjectedGlobals: ["Array", "Boolean", "Math", "Object", "Reflect", "String", "Symbol"],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/setup.js"],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
      "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
    ],
  };
}

module.exports = {
  // The default leaves one core idle, which on two cores doubles the duration.
  maxWorkers: "100%",
  // A file's first test includes transpiling the app when the cache is cold.
  testTimeout: 120_000,
  projects: [
    buildProject("ios"),
    // Only components and services differ between the platforms, so the other tests run once.
    { ...buildProject("android"), testMatch: ["**/*.test.tsx", "<rootDir>/services/**/*.test.ts"] },
  ],
};
