import { expect } from "@playwright/test";

import { test } from "../preview";

const WEAR_ROW = /(stars|not rated)$/;

const LISTS = [
  { name: "History", tab: "History", buttonNames: [], rowLabel: WEAR_ROW },
  { name: "Collection", tab: "Collection", buttonNames: [], rowLabel: /\d wears?$/ },
  { name: "Fragrance Detail", tab: "Insights", buttonNames: [/in 90 days$/], rowLabel: WEAR_ROW },
  {
    name: "the picker",
    tab: "Today",
    buttonNames: ["Log a wear", "Choose a fragrance"],
    rowLabel: /, (Today|Yesterday|.* ago)$/,
  },
];

for (const { name, tab, buttonNames, rowLabel } of LISTS) {
  test(`${name} mounts under 60 rows of the large diary`, async ({ preview, page }) => {
    await preview.openScenario("large");
    await preview.openTab(tab);
    for (const buttonName of buttonNames) {
      await preview.pressButton(buttonName);
    }
    const rows = page.getByRole("button", { name: rowLabel });

    await rows.first().hover();
    await page.mouse.wheel(0, 5000);
    await page.waitForTimeout(500);

    expect(await rows.count()).toBeLessThan(60);
  });
}
