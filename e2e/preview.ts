import { type Locator, type Page, test as base, expect } from "@playwright/test";

/** Drives the preview the way a user does: by role and label. */
export class Preview {
  constructor(readonly page: Page) {}

  async openScenario(scenario: string) {
    await this.page.goto(`/?scenario=${scenario}`);
    await this.page.getByRole("heading").first().waitFor({ timeout: 60_000 });
  }

  async reloadPage() {
    // The preview writes its data to IndexedDB shortly after each change.
    await this.page.waitForTimeout(1500);
    await this.page.reload();
  }

  /** Returns the topmost visible button, since covered screens stay mounted. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true }).last();
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  /** Presses a button of the open sheet. */
  async pressInSheet(name: string | RegExp) {
    await this.page.getByRole("dialog").getByRole("button", { name, exact: true }).last().click();
  }

  /** Presses a button of the open sheet and waits until the sheet has closed. */
  async pickFromSheet(name: string | RegExp) {
    await this.pressInSheet(name);
    await expect(this.page.getByRole("dialog")).toHaveCount(0);
  }

  async pressRadio(name: string | RegExp) {
    await this.page.getByRole("radio", { name, exact: true }).last().click();
  }

  async fillField(label: string, text: string) {
    await this.page
      .locator("input, textarea")
      .and(this.page.getByLabel(label, { exact: true }))
      .last()
      .fill(text);
  }

  async openTab(name: string) {
    await this.page.getByLabel(`${name} tab`).click();
  }

  async goBack() {
    await this.page.getByLabel(/back$/).filter({ visible: true }).last().click();
  }

  /** Presses `buttonName` and answers the file dialog that it opens. */
  async chooseFile(
    buttonName: string,
    file: string | { name: string; mimeType: string; buffer: Buffer },
  ) {
    const chooser = this.page.waitForEvent("filechooser");
    await this.pressButton(buttonName);
    await (await chooser).setFiles(file);
  }

  /** Presses `buttonName` and returns the path of the file that it downloads. */
  async downloadFile(buttonName: string): Promise<string> {
    const download = this.page.waitForEvent("download");
    await this.pressButton(buttonName);
    return (await download).path();
  }

  /** Fills the open picker's slot with a new fragrance. */
  async quickAddFragrance(name: string, house: string) {
    await this.pressInSheet("+ New fragrance");
    await this.fillField("Name", name);
    await this.fillField("House", house);
    await this.pickFromSheet("Add fragrance");
  }
}

/** Every test also fails on a console error or a request that leaves the preview's origin. */
export const test = base.extend<{ preview: Preview }>({
  preview: async ({ page, baseURL }, provideFixture) => {
    const errorMessages: string[] = [];
    page.on("pageerror", (error) => errorMessages.push(`Page error: ${error.message}`));
    page.on("console", (message) => {
      if (message.type() === "error") {
        errorMessages.push(`Console error: ${message.text()}`);
      }
    });
    page.on("request", (request) => {
      if (request.url().startsWith("http") && new URL(request.url()).origin !== baseURL) {
        errorMessages.push(`External request: ${request.url()}`);
      }
    });

    await provideFixture(new Preview(page));

    expect(errorMessages).toEqual([]);
  },
});
