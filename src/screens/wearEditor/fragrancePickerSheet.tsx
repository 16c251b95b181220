import { type ReactNode, useState } from "react";

import { FragrancePicker } from "@/components/fragrance/fragrancePicker";
import { Sheet } from "@/components/ui/sheet";

import { AddRow } from "./addRow";
import { QuickAddForm } from "./quickAddForm";

interface FragrancePickerSheetProps {
  title: string;
  wearFragranceIds: readonly string[];
  onPick: (fragranceId: string) => void;
  onClose: () => void;
}

export const FragrancePickerSheet = ({
  title,
  wearFragranceIds,
  onPick,
  onClose,
}: FragrancePickerSheetProps): ReactNode => {
  // Null while the list is shown.
  const [quickAddName, setQuickAddName] = useState<string | null>(null);

  const pickFragrance = (fragranceId: string): void => {
    onClose();
    onPick(fragranceId);
  };

  const renderQuickAddRow = (query: string): ReactNode => (
    <AddRow
      icon="create-outline"
      label="+ New fragrance"
      description={query === "" ? "Just a name and a house" : `Add “${query}”`}
      onPress={() => setQuickAddName(query)}
    />
  );

  return (
    <Sheet height="tall" title={quickAddName === null ? title : "New fragrance"} onClose={onClose}>
      {quickAddName === null ? (
        <FragrancePicker
          wearFragranceIds={wearFragranceIds}
          renderHeader={renderQuickAddRow}
          onPick={pickFragrance}
        />
      ) : (
        <QuickAddForm
          initialName={quickAddName}
          onAdded={pickFragrance}
          onBack={() => setQuickAddName(null)}
        />
      )}
    </Sheet>
  );
};
