import { useNavigation, useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useRef, useState } from "react";
import { View } from "react-native";

import { Illustration } from "@/components/fragrance/illustration";
import { Button } from "@/components/ui/button";
import { Divider } from "@/components/ui/divider";
import { EmptyScreen } from "@/components/ui/emptyState";
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "@/components/ui/floatingButton";
import { List } from "@/components/ui/list";
import { listCollectionSegments, sortUsages } from "@/domain/queries/collection";
import type { FragranceUsage } from "@/domain/queries/indexedDiary";
import { useDiary } from "@/store/hooks";
import { useToday } from "@/store/useToday";

import { CollectionControls } from "./collectionControls";
import { type CollectionOptions, DEFAULT_COLLECTION_OPTIONS } from "./collectionOptions";
import { CollectionRow } from "./collectionRow";
import { EmptySegment } from "./emptySegment";

export const CollectionScreen = (): ReactNode => {
  const navigation = useNavigation();
  const diary = useDiary();
  const today = useToday();
  const [options, setOptions] = useState(DEFAULT_COLLECTION_OPTIONS);
  const listRef = useRef<FlashListRef<FragranceUsage>>(null);
  useScrollToTop(listRef);

  const { segment, sort } = options;
  const segments = listCollectionSegments(diary, options);
  const usages = sortUsages(segments[segment], sort);

  const changeOptions = (changes: Partial<CollectionOptions>): void => {
    listRef.current?.scrollToTop({ animated: false });
    setOptions((currentOptions) => ({ ...currentOptions, ...changes }));
  };

  const openEditor = (name = ""): void =>
    navigation.navigate("FragranceEditor", {
      prefill: { name, status: segment === "to_test" ? "to_test" : "owned" },
    });

  if (diary.fragrances.length === 0) {
    return (
      <EmptyScreen
        artwork={<Illustration name="collection" />}
        title="Add your first fragrance"
        message="Keep your bottles, decants and samples here, with the ones you want to test."
      >
        <Button icon="add" label="Add fragrance" onPress={() => openEditor()} />
        <Button
          label="Import from CSV"
          variant="outline"
          onPress={() => navigation.navigate("CsvImport")}
        />
      </EmptyScreen>
    );
  }

  return (
    <View className="flex-1">
      <CollectionControls
        options={options}
        getCount={(value) => segments[value].length}
        onChange={changeOptions}
      />
      <List
        ref={listRef}
        data={usages}
        keyExtractor={(usage) => usage.fragrance.id}
        renderItem={({ item }) => (
          <CollectionRow {...item} segment={segment} sort={sort} today={today} />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptySegment
            options={options}
            getCount={(value) => segments[value].length}
            onChange={changeOptions}
            onAdd={openEditor}
          />
        }
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        automaticallyAdjustKeyboardInsets
      />
      {usages.length > 0 && <FloatingButton label="Add fragrance" onPress={() => openEditor()} />}
    </View>
  );
};
