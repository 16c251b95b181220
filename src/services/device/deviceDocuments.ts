import { format } from "date-fns/format";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { DocumentService } from "@/services/appServices";

const hasErrorCode = (error: unknown, code: string): boolean =>
  error instanceof Error && "code" in error && error.code === code;

/** Resolves to null if the user cancels, which `pickDirectoryAsync` reports as a rejection. */
const pickDirectory = async (): Promise<Directory | null> => {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, "ERR_PICKER_CANCELLED")) {
      return null;
    }
    throw error;
  }
};

/** Appends the time to the name if `directory` already holds an export from the same day. */
const copyWithoutOverwriting = async (file: File, directory: Directory): Promise<void> => {
  try {
    await file.copy(directory);
  } catch (error) {
    if (!hasErrorCode(error, "ERR_DESTINATION_ALREADY_EXISTS")) {
      throw error;
    }
    file.rename(file.name.replace(".", `-${format(new Date(), "HHmmss")}.`));
    await file.copy(directory);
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
    await copyWithoutOverwriting(new File(uri), directory);
    return true;
  },
};
