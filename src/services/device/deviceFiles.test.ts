import { File } from "expo-file-system";

import { deviceFiles } from "./deviceFiles";

const writeCacheFile = (directoryPath, fileName) => {
  deviceFiles.createDirectory(deviceFiles.getCacheUri(directoryPath));
  const uri = deviceFiles.getCacheUri(`${directoryPath}/${fileName}`);
  deviceFiles.writeText(uri, "text");
  return uri;
};

afterEach(() => {
  deviceFiles.deleteDirectory(deviceFiles.getCacheUri("parent"));
});

describe("deviceFiles", () => {
  it("resolves a relative path in the current document directory", () => {
    expect(deviceFiles.getDocumentUri("photos/a.jpg")).toBe("file:///mock/document/photos/a.jpg");
  });

  it("percent-encodes a relative path", () => {
    expect(deviceFiles.getCacheUri("my backup #2/data.json")).toBe(
      "file:///mock/cache/my%20backup%20%232/data.json",
    );
  });

  it("creates missing parent directories", () => {
    expect(deviceFiles.hasFile(writeCacheFile("parent/child", "a.txt"))).toBe(true);
  });

  it("keeps the contents of a directory that it creates twice", () => {
    writeCacheFile("parent", "a.txt");
    writeCacheFile("parent", "b.txt");

    expect(deviceFiles.listEntryNames(deviceFiles.getCacheUri("parent"))).toEqual([
      "a.txt",
      "b.txt",
    ]);
  });

  it("lists a missing directory as empty", () => {
    expect(deviceFiles.listEntryNames(deviceFiles.getCacheUri("missing"))).toEqual([]);
  });

  it.each(["deleteFile", "deleteDirectory"])("ignores a missing entry in %s", (methodName) => {
    expect(() => deviceFiles[methodName](deviceFiles.getCacheUri("missing"))).not.toThrow();
  });

  it("copies a file", async () => {
    const destinationUri = deviceFiles.getCacheUri("parent/copy.txt");

    await deviceFiles.copyFile(writeCacheFile("parent", "a.txt"), destinationUri);

    expect(await deviceFiles.readText(destinationUri)).toBe("text");
  });

  it("rejects when the asynchronous copy fails", async () => {
    const uri = writeCacheFile("parent", "a.txt");
    jest.spyOn(File.prototype, "copy").mockRejectedValueOnce(new Error("Disk full"));

    await expect(deviceFiles.copyFile(uri, `${uri}.copy`)).rejects.toThrow("Disk full");
  });
});
