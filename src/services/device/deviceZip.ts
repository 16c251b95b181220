import { listContents, unzip, zip } from "react-native-zip-archive";

import type { ZipArchiver } from "@/services/appServices";

// The library strips "file://" without percent-decoding the rest.
const toFilePath = (uri: string): string => decodeURIComponent(uri.replace(/^file:\/\//, ""));

export const deviceZip: ZipArchiver = {
  zipDirectory: async (directoryUri, zipUri) => {
    await zip(toFilePath(directoryUri), toFilePath(zipUri));
  },
  listEntries: (zipUri) => listContents(toFilePath(zipUri)),
  extractArchive: async (zipUri, directoryUri) => {
    await unzip(toFilePath(zipUri), toFilePath(directoryUri));
  },
};
