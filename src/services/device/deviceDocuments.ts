import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { DocumentService } from "@/services/appServices";

/** Resolves to null if the user cancels, which `pickDirectoryAsync` reports as a rejection. */
const pickDirectory = async (): Promise<Directory | null> => {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && "code" in error && error.code === "ERR_PICKER_CANCELLED") {
      return null;
    }
    throw error;
  }
};

export const deviceDocuments: DocumentService = {
  pickDocument: async () => {
    // Android's MIME filter can hide valid files, and the zip library cannot read content:// URIs.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (asset === undefined) {
      return null;
    }
    return { uri: asset.uri, name: asset.name, size: new File(asset.uri).size };
  },

  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),

  saveFile: async ({ uri }) => {
    const directory = await pickDirectory();
    if (directory === null) {
      return false;
    }
    await new File(uri).copy(directory);
    return true;
  },
};
