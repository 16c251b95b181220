import { type ReactNode, useState } from "react";

import { Illustration } from "@/components/fragrance/illustration";
import { Button } from "@/components/ui/button";
import { EmptyScreen } from "@/components/ui/emptyState";
import { Text } from "@/components/ui/text";
import { useExclusiveTask } from "@/components/ui/useExclusiveTask";
import type { ParsedCsvFile, RejectedCsvFile } from "@/store/actions/csvImportActions";
import { useDiaryActions } from "@/store/hooks";

import { ImportReview } from "./importReview";

export const CsvImportScreen = (): ReactNode => {
  const { pickCsvFile } = useDiaryActions();
  const { runningTaskName, startTask } = useExclusiveTask<"pickFile">();
  const [file, setFile] = useState<ParsedCsvFile | RejectedCsvFile | null>(null);
  const isBusy = runningTaskName !== null;

  const startPicking = (): void =>
    startTask("pickFile", "Couldn't open that file. Try again.", async () =>
      setFile(await pickCsvFile()),
    );

  if (file === null) {
    return (
      <EmptyScreen
        artwork={<Illustration name="collection" />}
        title="Bring your spreadsheet"
        message="Save it as “CSV UTF-8”, with a row of column names and one row for each fragrance."
      >
        <Button
          icon="document-text-outline"
          label={isBusy ? "Opening…" : "Choose a file"}
          disabled={isBusy}
          onPress={startPicking}
        />
        <Text variant="detail" tone="muted" className="pt-1 text-center">
          You review everything before it's added. Fragrances already in Linger stay as they are.
        </Text>
      </EmptyScreen>
    );
  }
  if (file.status === "rejected") {
    return (
      <EmptyScreen
        artwork={<Illustration name="noMatch" />}
        title="Couldn't read this file"
        message={file.reason}
      >
        <Button
          label={isBusy ? "Opening…" : "Choose another file"}
          disabled={isBusy}
          onPress={startPicking}
        />
        <Text variant="detail" tone="muted" className="pt-1 text-center">
          {file.fileName}
        </Text>
      </EmptyScreen>
    );
  }
  return <ImportReview file={file} onChangeFile={() => setFile(null)} />;
};
