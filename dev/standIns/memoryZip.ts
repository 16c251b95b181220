import { unzipSync, zipSync } from "fflate";

import type { ZipArchiver, ZipEntry } from "@/services/appServices";

import type { MemoryFiles } from "./memoryFiles";

/** A `ZipArchiver` on fflate. It stores entries uncompressed; a phone compresses in native code. */
export const createMemoryZip = (files: MemoryFiles): ZipArchiver => ({
  zipDirectory: (directoryUri, zipUri) => {
    const prefix = `${directoryUri}/`;
    const entries = [...files.bytesByUri]
      .filter(([uri]) => uri.startsWith(prefix))
      .map(([uri, bytes]) => [uri.slice(prefix.length), bytes] as const);
    files.writeBytes(zipUri, zipSync(Object.fromEntries(entries), { level: 0 }));
    return Promise.resolve();
  },

  listEntries: async (zipUri) => {
    const entries: ZipEntry[] = [];
    unzipSync(await files.readBytes(zipUri), {
      filter: ({ name, originalSize }) => {
        entries.push({ path: name, size: originalSize });
        return false;
      },
    });
    return entries;
  },

  extractArchive: async (zipUri, directoryUri) => {
    const bytesByPath = unzipSync(await files.readBytes(zipUri), {
      filter: ({ name }) => !name.endsWith("/"),
    });
    for (const [path, bytes] of Object.entries(bytesByPath)) {
      files.writeBytes(`${directoryUri}/${path}`, bytes);
    }
  },
});
