import { defineConfig } from "@playwright/test";

import { findChromium } from "./scripts/findChromium";

const PORT = 4173;

export default defineConfig({
  testDir: "e2e",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "flows", testDir: "e2e/flows" },
    { name: "screenshots", testDir: "e2e/screenshots", use: { deviceScaleFactor: 2 } },
    { name: "timings", testDir: "e2e/timings" },
  ],
  webServer: { command: `tsx scripts/servePreview.ts ${PORT}`, port: PORT },
});
