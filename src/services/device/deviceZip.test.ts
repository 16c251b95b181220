import { listContents, unzip, zip } from "react-native-zip-archive";

import { deviceZip } from "./deviceZip";

jest.mock("react-native-zip-archive");

describe("deviceZip passes percent-decoded paths", () => {
  it("to zip", async () => {
    await deviceZip.zipDirectory("file:///my%20cache/staging", "file:///my%20cache/out.zip");

    expect(zip).toHaveBeenCalledWith("/my cache/staging", "/my cache/out.zip");
  });

  it("to listContents", async () => {
    await deviceZip.listEntries("file:///cache/th%C3%A9.zip");

    expect(listContents).toHaveBeenCalledWith("/cache/thé.zip");
  });

  it("to unzip", async () => {
    await deviceZip.extractArchive("file:///cache/backup%20(1).zip", "file:///cache/staging");

    expect(unzip).toHaveBeenCalledWith("/cache/backup (1).zip", "/cache/staging");
  });
});
