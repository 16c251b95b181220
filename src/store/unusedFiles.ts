import type { Diary } from "@/domain/model/diary";
import { runCleanup } from "@/lib/cleanup";
import type { FileStorage } from "@/services/appServices";
import { deleteUnreferencedPhotos } from "@/services/photoFiles";
import { deleteTemporaryFiles } from "@/services/temporaryFiles";

/** Never throws. Must not run while an editor or an import holds files that are not committed. */
export const deleteUnusedFiles = (files: FileStorage, diary: Diary): void => {
  runCleanup(() => deleteUnreferencedPhotos(files, diary));
  runCleanup(() => deleteTemporaryFiles(files));
};
