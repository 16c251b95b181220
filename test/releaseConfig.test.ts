import { execFileSync } from "node:child_process";

const introspectConfig = (variant) => {
  const output = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      encoding: "utf8",
      env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );
  const { android, ios } = JSON.parse(output)._internal.modResults;
  return { manifest: android.manifest.manifest, infoPlist: ios.infoPlist };
};

const listRemovedPermissions = (manifest) =>
  manifest["uses-permission"]
    .filter(({ $: attributes }) => attributes["tools:node"] === "remove")
    .map(({ $: attributes }) => attributes["android:name"].replace("android.permission.", ""));

describe("the release configuration", () => {
  let config;
  beforeAll(() => {
    config = introspectConfig("release");
  });

  it.each([
    "INTERNET",
    "ACCESS_NETWORK_STATE",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "READ_EXTERNAL_STORAGE",
  ])("removes the Android permission %s", (permission) => {
    expect(listRemovedPermissions(config.manifest)).toContain(permission);
  });

  it("disables Android Auto Backup", () => {
    expect(config.manifest.application[0].$["android:allowBackup"]).toBe("false");
  });

  it("has no iOS microphone purpose string", () => {
    expect(config.infoPlist).not.toHaveProperty("NSMicrophoneUsageDescription");
  });

  it.each(["NSCameraUsageDescription", "NSPhotoLibraryUsageDescription"])(
    "has its own %s",
    (key) => {
      expect(config.infoPlist[key]).toMatch(/^Linger uses .* Photos stay on this phone\.$/);
    },
  );
});

describe("the development configuration", () => {
  it("keeps the network for Metro", () => {
    expect(listRemovedPermissions(introspectConfig("development").manifest)).not.toContain(
      "INTERNET",
    );
  });
});
