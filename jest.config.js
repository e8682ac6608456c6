// Keeps Node's fetch classes, which the in-memory API uses, in place of Expo's native ones.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";
// UTC−10, so that code which confuses the local day with the UTC day fails its tests.
process.env.TZ = "Pacific/Honolulu";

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

// Every test runs under iOS. Android repeats those of code that differs between the platforms, and
// the screens of the acceptance checks.
const ANDROID_TEST_PATTERNS = [
  "<rootDir>/{app,components,services}/**/*.test.{ts,tsx}",
  "**/{Categories,Collection,Community,DeleteAccount,Identify,ItemEdit,Paywall}Screen.test.tsx",
  "**/ItemEdit{Failures,Photos}.test.tsx",
  "**/directory*.test.tsx",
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
  projects: [buildProject("ios"), { ...buildProject("android"), testMatch: ANDROID_TEST_PATTERNS }],
};
