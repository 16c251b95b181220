import { type Preview, test } from "../preview";

const VARIANTS = [
  { name: "390-light", width: 390, height: 844, colorScheme: "light" },
  { name: "390-dark", width: 390, height: 844, colorScheme: "dark" },
  { name: "320-light", width: 320, height: 640, colorScheme: "light" },
  { name: "320-dark", width: 320, height: 640, colorScheme: "dark" },
  { name: "430-light", width: 430, height: 932, colorScheme: "light" },
  { name: "430-dark", width: 430, height: 932, colorScheme: "dark" },
] as const;

const SAFE_AREA_INSETS = { top: 44, bottom: 24 };
const ANIMATION_DURATION_MS = 600;

/** Saves `screenshots/<variant>/<name>.png`. `height` enlarges the viewport for a long screen. */
type CaptureScreenshot = (name: string, height?: number) => Promise<void>;

/** Registers `captureScreens` once for each screen width and theme. */
export const defineScreenshots = (
  title: string,
  captureScreens: (preview: Preview, captureScreenshot: CaptureScreenshot) => Promise<void>,
) => {
  for (const { name: variantName, width, height, colorScheme } of VARIANTS) {
    test(`${title} ${variantName}`, async ({ preview, page }) => {
      await page.setViewportSize({ width, height });
      await page.emulateMedia({ colorScheme });
      const session = await page.context().newCDPSession(page);
      await session.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });

      await captureScreens(preview, async (name, captureHeight = height) => {
        await page.setViewportSize({ width, height: captureHeight });
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
        await page.setViewportSize({ width, height });
      });
    });
  }
};
