import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { useSingleSave } from "@/components/form/useSingleSave";
import { BottomBar } from "@/components/ui/bottomBar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { MenuRow } from "@/components/ui/menuRow";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { formatCount } from "@/lib/numberFormat";
import type { ParsedCsvFile } from "@/store/actions/csvImportActions";
import { useDiaryActions } from "@/store/hooks";
import { type CsvReview, useCsvReview } from "@/store/useCsvReview";

import { ColumnsSection } from "./columnsSection";
import { DateOrderCard } from "./dateOrderCard";
import { PlanSummary } from "./planSummary";

const getConfirmLabel = ({ hasNameColumn, plan }: CsvReview): string => {
  if (plan === null) {
    return hasNameColumn ? "Choose a date to continue" : "Choose the Name column";
  }
  const addedCount = plan.addedFragrances.length;
  return addedCount === 0 ? "Nothing new to add" : `Add ${formatCount(addedCount, "fragrance")}`;
};

interface ImportReviewProps {
  file: ParsedCsvFile;
  onChangeFile: () => void;
}

export const ImportReview = ({ file, onChangeFile }: ImportReviewProps): ReactNode => {
  const navigation = useNavigation();
  const { importFragrances } = useDiaryActions();
  const { saveOnce } = useSingleSave();
  const review = useCsvReview(file.table);
  const addedFragrances = review.plan?.addedFragrances ?? [];

  const openCollection = (): void => {
    showToast({ message: `Added ${formatCount(addedFragrances.length, "fragrance")}` });
    navigation.dispatch(StackActions.popTo("Tabs", { screen: "Collection" }));
  };

  return (
    <>
      <ScrollView contentContainerClassName="gap-6 px-5 pt-1 pb-6">
        <View className="gap-3">
          <Card>
            <MenuRow
              icon="document-text-outline"
              label={file.fileName}
              description={formatCount(file.table.rows.length, "row")}
              trailing={<Text variant="label">Change</Text>}
              onPress={onChangeFile}
            />
          </Card>
          {review.hasSpraysColumn && (
            <Notice
              icon="alert-circle-outline"
              message="This looks like a log of wears. Wears can't be imported, so each row would become a separate fragrance."
            />
          )}
          {!review.hasNameColumn && (
            <Notice
              icon="alert-circle-outline"
              message="Tap Name below, and choose the column that holds your fragrances' names."
            />
          )}
          {review.dateOrderQuestion && (
            <DateOrderCard question={review.dateOrderQuestion} onSelect={review.selectDateOrder} />
          )}
          {review.plan && <PlanSummary plan={review.plan} />}
        </View>
        <ColumnsSection review={review} />
      </ScrollView>
      <BottomBar>
        <Button
          label={getConfirmLabel(review)}
          disabled={addedFragrances.length === 0}
          onPress={() => void saveOnce(() => importFragrances(addedFragrances), openCollection)}
        />
      </BottomBar>
    </>
  );
};
