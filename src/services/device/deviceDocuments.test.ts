import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";

import { generateId } from "@test/support/builders";

import { deviceDocuments } from "./deviceDocuments";
import { deviceFiles } from "./deviceFiles";

jest.mock("expo-document-picker");

const createDirectory = () => {
  const uri = deviceFiles.getCacheUri(generateId());
  deviceFiles.createDirectory(uri);
  return uri;
};

const writeExport = () => {
  const uri = `${createDirectory()}/backup.zip`;
  deviceFiles.writeText(uri, "zip");
  return { uri, mimeType: "application/zip" };
};

describe("deviceDocuments.pickDocument", () => {
  it("requests a cached copy of a file of any type", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    await deviceDocuments.pickDocument();

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: "*/*", copyToCacheDirectory: true });
  });

  it("measures the copy when the provider reports no size", async () => {
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: writeExport().uri, name: "backup.zip" }],
    });

    expect(await deviceDocuments.pickDocument()).toMatchObject({ size: 3 });
  });
});

describe("deviceDocuments.saveFile", () => {
  it("keeps an existing file of the same name", async () => {
    const directoryUri = createDirectory();
    Directory.pickDirectoryAsync = async () => new Directory(directoryUri);

    await deviceDocuments.saveFile(writeExport());
    // The library's mock throws the same error without Android's code.
    jest
      .spyOn(File.prototype, "copy")
      .mockRejectedValueOnce(
        Object.assign(new Error(), { code: "ERR_DESTINATION_ALREADY_EXISTS" }),
      );
    await deviceDocuments.saveFile(writeExport());

    expect(deviceFiles.listEntryNames(directoryUri)).toEqual(["backup.zip", "backup-100000.zip"]);
  });

  it("resolves to false when the user cancels", async () => {
    Directory.pickDirectoryAsync = jest
      .fn()
      .mockRejectedValue(Object.assign(new Error(), { code: "ERR_PICKER_CANCELLED" }));

    expect(await deviceDocuments.saveFile(writeExport())).toBe(false);
  });

  it("rejects for any other picker error", async () => {
    Directory.pickDirectoryAsync = jest.fn().mockRejectedValue(new Error("No activity"));

    await expect(deviceDocuments.saveFile(writeExport())).rejects.toThrow("No activity");
  });
});
