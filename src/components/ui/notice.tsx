import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface NoticeProps extends PropsWithChildren {
  icon: IconName;
  message: string;
}

/** A short inline explanation, with optional actions as `children`. */
export const Notice = ({ icon, message, children }: NoticeProps): ReactNode => (
  <View className="bg-muted gap-3 rounded-xl p-3.5">
    <View className="flex-row items-center gap-3">
      <Icon name={icon} tone="muted" />
      <Text variant="detail" tone="muted" className="flex-1">
        {message}
      </Text>
    </View>
    {children}
  </View>
);
