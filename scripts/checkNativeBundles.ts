// Fails if a phone bundle contains preview code, test code or one of their dependencies.
import { readdirSync, readFileSync } from "node:fs";

import { z } from "zod";

const FORBIDDEN_SOURCE_PATTERN =
  /^\/(?:dev|test|bench|e2e)\/|\/node_modules\/(?:sql\.js|fflate|idb-keyval|react-native-web)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const listBundleSources = (platform: string): string[] => {
  const directory = `dist/native/_expo/static/js/${platform}`;
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .map((fileName) => readFileSync(`${directory}/${fileName}`, "utf8"))
    .flatMap((text) => sourceMapSchema.parse(JSON.parse(text)).sources);
};

for (const platform of ["ios", "android"]) {
  const sources = listBundleSources(platform);
  if (!sources.includes("/index.ts")) {
    throw new Error(`The ${platform} bundle does not contain /index.ts`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(", ")}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
