import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DateHeading } from "@/components/calendar/dateHeading";
import { IconButton } from "@/components/ui/iconButton";
import { GRID_MAX_FONT_SCALE, Text } from "@/components/ui/text";
import { useToday } from "@/store/useToday";

interface TabHeaderProps {
  title: string;
  hasDate: boolean;
}

export const TabHeader = ({ title, hasDate }: TabHeaderProps): ReactNode => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const today = useToday();
  return (
    <View className="bg-background" style={{ paddingTop: insets.top }}>
      <View className="flex-row items-center gap-2 px-5 py-2">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2.5">
          <Text role="heading" variant="display" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
            {title}
          </Text>
          {hasDate && <DateHeading date={today} today={today} />}
        </View>
        <IconButton
          icon="settings-outline"
          label="Settings"
          className="bg-muted rounded-full"
          onPress={() => navigation.navigate("Settings")}
        />
      </View>
    </View>
  );
};
