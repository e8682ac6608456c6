const { readdirSync } = require("node:fs");
const path = require("node:path");

const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");

const TEST_FILES = ["**/*.test.{ts,tsx}", "e2e/**"];

// A directory may import from its own layer and from the layers after it.
const LAYERS = [
  ["dev"],
  ["index.ts", "app"],
  ["views"],
  ["components", "hooks"],
  ["api", "stores", "services"],
  ["utils", "constants"],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  // api/generated declares the domain's types, which every layer uses.
  except: ["generated"],
  message: "Imports go from higher layers to lower ones. See docs/architecture.md.",
}));

const featureZones = readdirSync(path.join(__dirname, "views")).map((feature) => ({
  target: `views/${feature}`,
  from: "views",
  except: [feature],
  message: "Features do not import each other. Move the shared part to components/ or hooks/.",
}));

module.exports = defineConfig([
  globalIgnores(["api/generated", "server", "**/dist", "**/.expo", "test-results"]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      "import/order": ["error", { alphabetize: { order: "asc" }, "newlines-between": "always" }],
      "no-nested-ternary": "error",
      // tsc reports these faster: the rules parse every imported package.
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
    settings: { "import/internal-regex": "^@/" },
  },
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "import/no-restricted-paths": ["error", { zones: [...layerZones, ...featureZones] }],
    },
  },
  {
    ignores: ["dev/**", ...TEST_FILES],
    rules: {
      "no-restricted-globals": ["error", "__DEV__", "window", "document"],
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[value='web']", message: "Browser code belongs in dev/." },
      ],
    },
  },
]);
