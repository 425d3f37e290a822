const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// Within a chain, a layer imports only the layers after it.
const UI_LAYERS = ["App.jsx", "navigation", "screens", "components", "hooks", "contexts"];
const STORAGE_LAYERS = ["services", "repositories"];
const SHARED_LAYERS = ["validation", "utils", "constants"];

const getLayerPath = (layer) => `./src/${layer}`;

function getChainZones(layers) {
  return layers.slice(1).map((layer, index) => ({
    target: getLayerPath(layer),
    from: layers.slice(0, index + 1).map(getLayerPath),
  }));
}

const zones = [
  ...getChainZones([...UI_LAYERS, ...SHARED_LAYERS]),
  ...getChainZones([...STORAGE_LAYERS, ...SHARED_LAYERS]),
  { target: UI_LAYERS.map(getLayerPath), from: STORAGE_LAYERS.map(getLayerPath) },
  { target: STORAGE_LAYERS.map(getLayerPath), from: UI_LAYERS.map(getLayerPath) },
  { target: ["./index.js", "./src"], from: ["./dev", "./test", "./e2e", "./bench", "./scripts"] },
];

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "android/", "ios/", "test-results/"] },
  expoConfig,
  {
    settings: {
      "import/resolver": { typescript: { project: "jsconfig.json" } },
    },
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", "sibling"],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          pathGroupsExcludedImportTypes: ["builtin"],
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["**/*.config.js", "bench/**", "e2e/**", "scripts/**", "test/**"],
    languageOptions: { globals: globals.node },
  },
  { files: ["test/**"], languageOptions: { globals: globals.jest } },
]);
