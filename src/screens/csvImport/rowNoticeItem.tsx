import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";
import type { RowNotice } from "@/store/useCsvReview";

export const RowNoticeItem = ({ rowNumber, title, messages }: RowNotice): ReactNode => (
  <View accessible className="gap-0.5 py-2.5">
    <View className="flex-row items-center gap-3">
      <Text numberOfLines={1} className="flex-1 font-serif text-lg">
        {title}
      </Text>
      <Badge label={`Row ${rowNumber}`} />
    </View>
    {messages.map((message) => (
      <Text key={message} variant="detail" tone="muted">
        {message}
      </Text>
    ))}
  </View>
);
