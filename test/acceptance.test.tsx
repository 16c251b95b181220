import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import {
  getButton,
  listButtonLabels,
  openFragrance,
  openTab,
  pressButton,
  pressRole,
  renderApp,
  startFragrance,
  startWear,
  typeText,
} from "@test/support/app";
import {
  buildCombination,
  buildDiary,
  buildWear,
  buildWears,
  cedar,
  fig,
} from "@test/support/builders";

describe("acceptance checks", () => {
  it("1. Empty start: every tab shows its empty state", async () => {
    await renderApp();
    expect(screen.getByText("Nothing logged today")).toBeVisible();

    await openTab("History");
    expect(screen.getByText("Your diary is empty")).toBeVisible();

    await openTab("Collection");
    expect(screen.getByText("Add your first fragrance")).toBeVisible();

    await openTab("Insights");
    expect(screen.getByText("Log wears to see insights")).toBeVisible();
  });

  it("2. Add fragrance: it appears under Owned with 0 wears", async () => {
    const { repository } = await renderApp();

    await startFragrance("Cedar Dusk", "House A");
    await typeText("Price", "120");
    await pressButton("Save");

    expect(screen.getByRole("radio", { name: "Owned, 1" })).toBeChecked();
    expect(getButton("Cedar Dusk, House A · Full bottle, 0 wears")).toBeVisible();
    expect(repository.loadDiary().fragrances).toMatchObject([{ price: 120 }]);
  });

  it("3. Validate name: an empty name shows an error and stores nothing", async () => {
    const { repository } = await renderApp();

    await startFragrance("");
    await pressButton("Save");

    expect(screen.getByText("Enter the fragrance's name")).toBeVisible();
    expect(repository.loadDiary().fragrances).toEqual([]);
  });

  it("4. Log wear: Today lists it and each fragrance has 1 wear", async () => {
    await renderApp(buildDiary({ fragrances: [cedar, fig] }));

    await startWear("Cedar Dusk", "Fig Terrace");
    await pressButton("Fewer sprays of Cedar Dusk");
    await pressRole("radio", "Overall, 4 of 5 stars");
    await pressButton("Save");

    expect(getButton("Cedar Dusk + Fig Terrace, 5 sprays")).toBeVisible();
    expect(screen.getByRole("radio", { name: "Overall, 4 of 5 stars" })).toBeChecked();
    await openTab("Collection");
    expect(listButtonLabels(/House A/)).toEqual([
      "Cedar Dusk, House A · Full bottle, 1 wear",
      "Fig Terrace, House A · Full bottle, 1 wear",
    ]);
  });

  it("5. Slot limit: the add-slot control is disabled at three fragrances", async () => {
    await renderApp(buildDiary());

    await startWear("Cedar Dusk", "Fig Terrace", "Iris Papier");

    expect(getButton("Add a layer")).toBeDisabled();
  });

  it("6. Cost per wear: 120 over 3 wears shows 40.00 on Insights and Fragrance Detail", async () => {
    await renderApp(buildDiary({ fragrances: [{ ...cedar, price: 120 }], wears: buildWears(3) }));

    await openTab("Insights");
    await pressButton("Cedar Dusk, $120.00 · 3 wears, $40.00");

    expect(screen.getByLabelText("Per wear: $40.00")).toBeVisible();
  });

  it("7. Save combo: it is listed as worn once and prefills a new wear", async () => {
    await renderApp(buildDiary());

    await startWear("Cedar Dusk", "Fig Terrace");
    await pressButton("Save as combination");
    await typeText("Combination name", "Orchard");
    await pressButton("Save combination", "Save");
    await openTab("Insights");
    await pressButton("See all combinations", "Orchard, Cedar Dusk + Fig Terrace, Worn 1 time");

    expect(listButtonLabels(/^Options for/)).toEqual([
      "Options for Cedar Dusk",
      "Options for Fig Terrace",
    ]);
  });

  it("8. Not worn recently: a fragrance last worn 45 days ago is on Today and Insights", async () => {
    await renderApp(buildDiary({ wears: [buildWear({ date: "2026-11-25" })] }));
    expect(getButton("Cedar Dusk, 45 days ago")).toBeVisible();

    await openTab("Insights");

    expect(screen.getByText("Not worn recently")).toBeVisible();
    expect(getButton("Cedar Dusk, 45 days ago")).toBeVisible();
  });

  it("9. History filter: Cold lists and marks only cold wears", async () => {
    const wears = [
      buildWear({ date: "2027-01-04", weather: "hot", fragrances: [fig] }),
      buildWear({ date: "2027-01-05", weather: "cold", fragrances: [cedar] }),
    ];
    await renderApp(buildDiary({ wears }));

    await openTab("History");
    await pressButton("Filter by Weather", "Cold");

    expect(listButtonLabels(/Cedar Dusk|Fig Terrace/)).toEqual([
      "Tuesday, January 5: Cedar Dusk",
      "Cedar Dusk, Cold, not rated",
    ]);
  });

  it("10. Delete fragrance: it warns of 2 wears, and the month total drops by 2", async () => {
    await renderApp(buildDiary({ wears: [...buildWears(2), buildWear({ fragrances: [fig] })] }));
    await openTab("Insights");
    expect(screen.getByLabelText("3 wears this month")).toBeVisible();

    await openFragrance("Cedar Dusk");
    await pressButton("Edit", "Delete fragrance");
    expect(screen.getByText("2 wears will be removed")).toBeVisible();
    await pressButton("Delete");

    await openTab("Insights");
    expect(screen.getByLabelText("1 wear this month")).toBeVisible();
  });

  it("11. Photo permission: denied access shows the settings prompt, and saving succeeds", async () => {
    const { photos, repository } = await renderApp();
    photos.pickPhoto.mockResolvedValue({ status: "denied" });

    await startFragrance("Cedar Dusk");
    await pressButton("Take photo");
    expect(screen.getByText("Allow photo access in system settings")).toBeVisible();
    expect(getButton("Open Settings")).toBeVisible();
    await pressButton("Save");

    expect(repository.loadDiary().fragrances).toMatchObject([
      { name: "Cedar Dusk", photoUri: null },
    ]);
  });

  it("12. Backup round trip: export, delete all and import restores every record and photo", async () => {
    const services = await renderApp(
      buildDiary({
        fragrances: [
          { ...cedar, photoUri: "photos/cedar.jpg" },
          { ...fig, photoUri: "photos/fig.jpg" },
        ],
        wears: [buildWear({ fragrances: [fig, cedar], note: "Гоша 🌹" }), buildWear()],
        combinations: [buildCombination([fig, cedar])],
      }),
    );
    const originalDiary = services.loadDiaryWithPhotos();

    await pressButton("Settings", "Export backup", ...(Platform.OS === "android" ? ["Share"] : []));
    const zipBytes = await services.readSharedFile();
    await pressButton("Delete all data", "Delete everything");
    expect(services.repository.loadDiary().fragrances).toEqual([]);
    services.queueDocument(zipBytes);
    await pressButton("Import backup");
    expect(screen.getByText("Replace all data?")).toBeVisible();
    await pressButton("Replace");

    expect(services.loadDiaryWithPhotos()).toEqual(originalDiary);
  });
});
