import type { ReactNode } from "react";
import { View } from "react-native";

import { useIsCompactLayout } from "@/components/ui/layoutSize";
import { Text } from "@/components/ui/text";
import { type Diary, listPhotoUris } from "@/domain/model/diary";
import { formatCount } from "@/lib/numberFormat";

interface DiaryCountsProps {
  label: string;
  diary: Diary;
}

export const DiaryCounts = ({ label, diary }: DiaryCountsProps): ReactNode => {
  const isCompact = useIsCompactLayout();
  const counts = [
    formatCount(diary.fragrances.length, "fragrance"),
    formatCount(diary.wears.length, "wear"),
    formatCount(diary.combinations.length, "combination"),
    formatCount(listPhotoUris(diary).length, "photo"),
  ];
  return (
    <View
      accessible
      aria-label={`${label}: ${counts.join(", ")}`}
      className="bg-muted gap-1 rounded-xl p-3.5"
    >
      <Text variant="detail" tone="muted">
        {label}
      </Text>
      <View className={isCompact ? "gap-1" : "flex-row flex-wrap gap-y-1"}>
        {counts.map((count) => (
          <Text key={count} variant="label" className="min-w-1/2 pr-2">
            {count}
          </Text>
        ))}
      </View>
    </View>
  );
};
