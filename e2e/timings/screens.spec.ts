// Prints how long each interaction takes in the exported preview. CI does not run this.
import type { Page } from "@playwright/test";

import { test } from "../preview";

/** Returns the time from the last input event of `interact` to the frame that shows `selector`. */
const measureInteractionMs = async (
  page: Page,
  selector: string,
  interact: () => Promise<unknown>,
) => {
  const measurement = await page.evaluateHandle((expectedSelector) => {
    let startTime = Number.NaN;
    for (const eventName of ["pointerup", "input"]) {
      addEventListener(eventName, () => (startTime = performance.now()), { capture: true });
    }
    const duration = new Promise<number>((resolve) => {
      const pollSelector = () => {
        if (!Number.isNaN(startTime) && document.querySelector(expectedSelector)) {
          setTimeout(() => resolve(performance.now() - startTime));
        } else {
          requestAnimationFrame(pollSelector);
        }
      };
      pollSelector();
    });
    return { duration };
  }, selector);
  await interact();
  return Math.round(await measurement.evaluate(({ duration }) => duration));
};

for (const scenario of ["sample", "typical", "large"]) {
  test(`timings with the ${scenario} diary`, async ({ preview, page }) => {
    const timingsMs: Record<string, number> = {};
    const recordTiming = async (
      name: string,
      selector: string,
      interact: () => Promise<unknown>,
    ) => {
      await page.waitForTimeout(1000);
      timingsMs[name] = await measureInteractionMs(page, selector, interact);
    };

    await preview.openScenario(scenario);
    await page.reload();
    const startupTime = await page.waitForFunction(
      () => document.querySelector('[aria-label="Log a wear"]') && performance.now(),
    );
    timingsMs["Start-up"] = Math.round(Number(await startupTime.jsonValue()));

    await recordTiming("Open History", '[aria-label="Previous month"]', () =>
      preview.openTab("History"),
    );
    await recordTiming("Change month", '[aria-label="Go to today"]', () =>
      preview.pressButton("Previous month"),
    );
    await recordTiming("Open Insights", '[aria-label$="this month"]', () =>
      preview.openTab("Insights"),
    );
    await recordTiming("Open Collection", '[aria-label^="Favorite "]', () =>
      preview.openTab("Collection"),
    );
    await recordTiming("Search keystroke", '[aria-label="Clear search"]', () =>
      preview.fillField("Search name, house or notes", "v"),
    );

    await preview.openTab("Today");
    await recordTiming("Open the wear editor", '[aria-label="Save"]', () =>
      preview.pressButton("Log a wear"),
    );
    await recordTiming(
      "Open the picker",
      '[role="dialog"] [aria-label$=" ago"], [role="dialog"] [aria-label$="day"]',
      () => preview.pressButton("Choose a fragrance"),
    );
    await page
      .getByRole("dialog")
      .getByRole("button", { name: /(day|ago)$/ })
      .first()
      .click();
    await preview.pressButton("Humid");
    await recordTiming("Save a wear", '[aria-label$="3 sprays · Humid"]', () =>
      preview.pressButton("Save"),
    );

    await preview.pressButton("Settings");
    const backupPath = await preview.downloadFile("Export backup");
    await preview.pressButton("Export as CSV");
    const csvPath = await preview.downloadFile("Collection");
    await recordTiming("Validate a backup", '[aria-label="Replace"]', () =>
      preview.chooseFile("Import backup", backupPath),
    );
    await recordTiming("Restore a backup", '[aria-label="Backup imported"]', () =>
      preview.pressButton("Replace"),
    );

    await preview.pressButton("Delete all data");
    await preview.pressButton("Delete everything");
    await preview.pressButton("Import from CSV");
    await recordTiming("Review a CSV file", '[aria-label^="To add"]', () =>
      preview.chooseFile("Choose a file", csvPath),
    );
    await recordTiming("Import a CSV file", '[role="alert"][aria-label^="Added"]', () =>
      preview.pressButton(/^Add .* fragrances$/),
    );

    console.table(timingsMs);
  });
}
