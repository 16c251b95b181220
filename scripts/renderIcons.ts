// Renders the app icons and splash images from assets/icon.svg.
import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { findChromium } from "./findChromium";

const SIZE_PIXELS = 1024;
const NO_BACKGROUND_CSS = "rect:first-child { display: none }";
const ANDROID_SAFE_ZONE_CSS = "svg { scale: 0.7 }";

const CSS_BY_IMAGE_NAME = {
  icon: [],
  "adaptive-icon": [NO_BACKGROUND_CSS, ANDROID_SAFE_ZONE_CSS],
  "monochrome-icon": [NO_BACKGROUND_CSS, ANDROID_SAFE_ZONE_CSS, "svg { filter: brightness(0) }"],
  "splash-dark": [NO_BACKGROUND_CSS],
  "splash-light": [
    NO_BACKGROUND_CSS,
    '[fill="#FAFAFA"] { fill: #171717 }',
    '[stroke="#FAFAFA"] { stroke: #171717 }',
  ],
};

const renderIcons = async (): Promise<void> => {
  const svg = readFileSync("assets/icon.svg", "utf8");
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: SIZE_PIXELS, height: SIZE_PIXELS } });
  for (const [imageName, rules] of Object.entries(CSS_BY_IMAGE_NAME)) {
    await page.setContent(`<style>body { margin: 0 } ${rules.join(" ")}</style>${svg}`);
    await page.screenshot({
      path: `assets/${imageName}.png`,
      omitBackground: imageName !== "icon",
    });
  }
  await browser.close();
};

void renderIcons();
