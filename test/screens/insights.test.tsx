import { screen } from "@testing-library/react-native";

import { listButtonLabels, openTab, pressButton, renderApp } from "@test/support/app";
import {
  buildDiary,
  buildFragrance,
  buildWear,
  buildWears,
  cedar,
  fig,
} from "@test/support/builders";

const openInsights = async (overrides) => {
  await renderApp(buildDiary(overrides));
  await openTab("Insights");
};

describe("Insights", () => {
  it("describes the month of a pressed bar", async () => {
    await openInsights({ wears: buildWears(2, { date: "2026-11-05", fragrances: [fig] }) });

    await pressButton("November 2026: 2 wears");

    expect(screen.getByText("November 2026 · 2 wears · Most worn: Fig Terrace")).toBeVisible();
  });

  it("says what would fill each empty section", async () => {
    await openInsights({ fragrances: [cedar], wears: [buildWear()] });

    for (const message of [/after 30 days without a wear/, /^Add a price/, /^Layer two or three/]) {
      expect(screen.getByText(message)).toBeVisible();
    }
  });

  it("links a rotation row to its fragrance", async () => {
    await openInsights({ wears: [buildWear()] });

    await pressButton("Cedar Dusk, 1 wear in 90 days");

    expect(screen.getByRole("heading", { name: "Cedar Dusk" })).toBeVisible();
  });

  it.each(["Your rotation", "Not worn recently", "Cost per wear", "Most worn", "Least worn"])(
    "opens the whole of %s",
    async (title) => {
      const fragrances = Array.from({ length: 7 }, (_, index) =>
        buildFragrance({ name: `Scent ${index}`, price: 10 }),
      );
      await openInsights({
        fragrances,
        wears: fragrances.map((fragrance) =>
          buildWear({ date: "2026-11-05", fragrances: [fragrance] }),
        ),
      });

      await pressButton(`See all: ${title}`);

      expect(listButtonLabels(/^Scent/)).toHaveLength(7);
    },
  );
});
