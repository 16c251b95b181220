import { type Diary, EMPTY_DIARY, listPhotoUris } from "@/domain/model/diary";
import type { DocumentService, PhotoService } from "@/services/appServices";
import { openDiaryStore } from "@/store/diaryStore";
import { createMemoryFiles } from "@dev/standIns/memoryFiles";
import { createMemoryZip } from "@dev/standIns/memoryZip";

import { generateId } from "./builders";
import { createMemoryRepository } from "./memoryRepository";

export const PICKED_PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0x01);

export const encodeText = (text: string) => Uint8Array.from(Buffer.from(text));

/** Returns in-memory services that hold `diary`, with a distinct file for each of its photos. */
export const createFakeServices = (
  diary: Diary = EMPTY_DIARY,
  repository = createMemoryRepository(),
) => {
  const files = createMemoryFiles();
  repository.replaceDiary(diary);
  for (const photoUri of listPhotoUris(diary)) {
    files.writeBytes(files.getDocumentUri(photoUri), encodeText(`JPEG of ${photoUri}`));
  }

  const writeCacheFile = (bytes: Uint8Array) => {
    const uri = files.getCacheUri(`picked/${generateId()}`);
    files.writeBytes(uri, bytes);
    return uri;
  };

  const photos = jest.mocked<PhotoService>({
    pickPhoto: jest.fn(async () => ({ status: "picked", uri: writeCacheFile(PICKED_PHOTO_BYTES) })),
    getImageSource: (uri) => ({ uri }),
    clearImageCache: jest.fn().mockResolvedValue(undefined),
  });

  const documents = jest.mocked<DocumentService>({
    pickDocument: jest.fn().mockResolvedValue(null),
    shareFile: jest.fn().mockResolvedValue(undefined),
    saveFile: jest.fn().mockResolvedValue(true),
  });

  return {
    repository,
    generateId,
    files,
    zip: createMemoryZip(files),
    photos,
    documents,

    /** Makes the next `pickDocument` call return a file with `bytes`. */
    queueDocument: (bytes: Uint8Array, name = "picked-file") => {
      documents.pickDocument.mockResolvedValueOnce({
        uri: writeCacheFile(bytes),
        name,
        size: bytes.length,
      });
    },

    readSharedFile: () => files.readBytes(documents.shareFile.mock.lastCall?.[0].uri ?? ""),

    listFileUris: () => [...files.bytesByUri.keys()],

    /** Returns the stored diary with each `photoUri` replaced by the bytes of its file. */
    loadDiaryWithPhotos: () => {
      const storedDiary = repository.loadDiary();
      const fragrances = storedDiary.fragrances.map(({ photoUri, ...fragrance }) => ({
        ...fragrance,
        photoBytes: photoUri && files.bytesByUri.get(files.getDocumentUri(photoUri)),
      }));
      return { ...storedDiary, fragrances };
    },
  };
};

export const openTestStore = (...serviceArguments: Parameters<typeof createFakeServices>) => {
  const services = createFakeServices(...serviceArguments);
  const store = openDiaryStore(services);
  return { services, actions: store.actions, getDiary: () => store.diary.get() };
};

export const exportBackupBytes = async (diary: Diary) => {
  const { services, actions } = openTestStore(diary);
  await actions.shareExport("backup");
  return services.readSharedFile();
};
