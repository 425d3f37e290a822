import { execSync } from "node:child_process";
import { TRANSLATIONS } from "@/constants/languages";
import { PALETTES } from "@/constants/palette";

let config;
let androidManifest;

beforeAll(() => {
  config = JSON.parse(execSync("npx expo config --type introspect --json", { encoding: "utf8" }));
  androidManifest = config._internal.modResults.android.manifest.manifest;
});

test("Android requests no permission", () => {
  const permissions = androidManifest["uses-permission"].map((element) => element.$);

  expect(permissions.filter((permission) => permission["tools:node"] !== "remove")).toEqual([]);
});

test("Android backup is off", () => {
  expect(androidManifest.application[0].$["android:allowBackup"]).toBe("false");
});

test("iOS asks for no permission", () => {
  const keys = Object.keys(config.ios.infoPlist);

  expect(keys.filter((key) => key.endsWith("UsageDescription"))).toEqual([]);
});

test("iOS declares no tracking and no collected data", () => {
  expect(config.ios.privacyManifests).toEqual({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
});

test("iOS lists every language", () => {
  expect(config.ios.infoPlist.CFBundleLocalizations).toEqual(Object.keys(TRANSLATIONS));
});

test("Android has a per-app language list", () => {
  expect(androidManifest.application[0].$["android:localeConfig"]).toBe("@xml/locales_config");
});

test("the splash screens use the theme backgrounds", () => {
  const [, splash] = config.plugins.find(([name]) => name === "expo-splash-screen");

  expect(splash.backgroundColor).toBe(PALETTES.light.background);
  expect(splash.dark.backgroundColor).toBe(PALETTES.dark.background);
});
