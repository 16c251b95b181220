import Constants from "expo-constants";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Bottle } from "@/components/fragrance/bottle";
import { Text } from "@/components/ui/text";

export const AppInfo = (): ReactNode => (
  <View className="items-center">
    <Bottle shapeName="square" color="amber" initial="L" height={54} />
    <Text variant="name">Linger</Text>
    <Text variant="detail" tone="muted">
      Version {Constants.expoConfig?.version}
    </Text>
    <Text variant="detail" tone="muted" className="text-center">
      No account, no tracking, works offline.
    </Text>
  </View>
);
