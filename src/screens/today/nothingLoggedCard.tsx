import type { ReactNode } from "react";
import { View } from "react-native";

import { Illustration } from "@/components/fragrance/illustration";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { useIsCompactLayout } from "@/components/ui/layoutSize";
import { Text } from "@/components/ui/text";

interface NothingLoggedCardProps {
  isFirstUse: boolean;
  onLogPress: () => void;
}

export const NothingLoggedCard = ({
  isFirstUse,
  onLogPress,
}: NothingLoggedCardProps): ReactNode => {
  const isCompact = useIsCompactLayout();
  // Smaller artwork keeps the button and "Wear again" visible without scrolling.
  const artworkHeight = isFirstUse && !isCompact ? 216 : 124;
  return (
    <View className="gap-5">
      <Card>
        <Illustration name="shelf" height={artworkHeight} className="rounded-none" />
        <View className="gap-1 p-5">
          <Text role="heading" variant="title" className="text-center">
            Nothing logged today
          </Text>
          <Text tone="muted" className="pb-4 text-center">
            What are you wearing? Pick one scent or layer up to three.
          </Text>
          <Button icon="add" label="Log a wear" onPress={onLogPress} />
        </View>
      </Card>
      {isFirstUse && (
        <View className="flex-row items-center justify-center gap-1.5">
          <Icon name="lock-closed-outline" size={14} tone="muted" />
          <Text variant="detail" tone="muted" className="shrink">
            Private and offline. No account needed.
          </Text>
        </View>
      )}
    </View>
  );
};
