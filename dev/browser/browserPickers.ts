import { memoizeByReference } from "@/lib/memoize";
import {
  type DocumentService,
  type ExportedFile,
  PHOTO_SIZE_PIXELS,
  type PhotoService,
} from "@/services/appServices";
import type { MemoryFiles } from "@dev/standIns/memoryFiles";

const getObjectUrl = memoizeByReference((bytes: Uint8Array) =>
  URL.createObjectURL(new Blob([bytes.slice()])),
);

const chooseFile = (accept: string): Promise<File | null> =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", accept });
    input.addEventListener("change", () => resolve(input.files?.[0] ?? null));
    input.addEventListener("cancel", () => resolve(null));
    input.click();
  });

const copyToCache = async (files: MemoryFiles, blob: Blob): Promise<string> => {
  const uri = files.getCacheUri(`picked-${Date.now()}`);
  files.writeBytes(uri, new Uint8Array(await blob.arrayBuffer()));
  return uri;
};

const renderSquareJpeg = async (file: File): Promise<Blob> => {
  const image = await createImageBitmap(file);
  const side = Math.min(image.width, image.height);
  const [left, top] = [(image.width - side) / 2, (image.height - side) / 2];
  const canvas = new OffscreenCanvas(PHOTO_SIZE_PIXELS, PHOTO_SIZE_PIXELS);
  canvas
    .getContext("2d")
    ?.drawImage(image, left, top, side, side, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: "image/jpeg" });
};

export const createBrowserPhotos = (files: MemoryFiles): PhotoService => ({
  pickPhoto: async () => {
    const file = await chooseFile("image/*");
    if (file === null) {
      return { status: "canceled" };
    }
    return { status: "picked", uri: await copyToCache(files, await renderSquareJpeg(file)) };
  },
  getImageSource: (fileUri) => {
    const bytes = files.bytesByUri.get(fileUri);
    // An empty data URL fails to load, as a missing file does on a phone.
    return { uri: bytes === undefined ? "data:," : getObjectUrl(bytes) };
  },
  // The browser's images are object URLs, which have no cache to clear.
  clearImageCache: () => Promise.resolve(),
});

export const createBrowserDocuments = (files: MemoryFiles): DocumentService => {
  const downloadFile = async ({ uri }: ExportedFile): Promise<void> => {
    const href = getObjectUrl(await files.readBytes(uri));
    Object.assign(document.createElement("a"), { href, download: uri.split("/").at(-1) }).click();
  };
  return {
    pickDocument: async () => {
      const file = await chooseFile("*/*");
      return file && { uri: await copyToCache(files, file), name: file.name, size: file.size };
    },
    shareFile: downloadFile,
    saveFile: async (file) => {
      await downloadFile(file);
      return true;
    },
  };
};
