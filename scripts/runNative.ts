// Builds and runs the phone app. Usage: runNative.ts <ios|android> <development|release> [options]
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync, writeFileSync } from "node:fs";

const [platform, variant = "development", ...runOptions] = process.argv.slice(2);
const variantMarkerPath = `${platform}/.app-variant`;
const releaseOptions =
  platform === "ios" ? ["--configuration", "Release"] : ["--variant", "release"];

const runExpo = (...expoArguments: string[]): void => {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    stdio: "inherit",
    env: { ...process.env, APP_VARIANT: variant },
  });
};

// The variants have different permissions, and `expo run` reuses an existing native project.
if (!existsSync(variantMarkerPath) || readFileSync(variantMarkerPath, "utf8") !== variant) {
  runExpo("prebuild", "--clean", `--platform=${platform}`);
  writeFileSync(variantMarkerPath, variant);
}
runExpo(`run:${platform}`, ...(variant === "release" ? releaseOptions : []), ...runOptions);
