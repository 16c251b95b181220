import type { ExpoConfig } from "expo/config";

import { version } from "../package.json";

const config: ExpoConfig = {
  name: "Linger",
  slug: "linger-preview",
  version,
  platforms: ["web"],

  experiments: { reactCompiler: true },
};

export default config;
