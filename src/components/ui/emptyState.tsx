import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { Text } from "./text";

interface EmptyStateProps extends PropsWithChildren {
  artwork: ReactNode;
  title: string;
  message: string;
}

/** Artwork, one sentence and, as `children`, the next actions. */
export const EmptyState = ({ artwork, title, message, children }: EmptyStateProps): ReactNode => (
  <View className="w-full max-w-80 items-center gap-5 self-center py-6">
    {artwork}
    <View className="w-full gap-1.5">
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {message}
      </Text>
    </View>
    <View className="w-full gap-2.5">{children}</View>
  </View>
);

/** An `EmptyState` that fills a screen. */
export const EmptyScreen = (props: EmptyStateProps): ReactNode => (
  <ScrollView
    alwaysBounceVertical={false}
    contentContainerClassName="grow justify-center px-5 pb-12"
  >
    <EmptyState {...props} />
  </ScrollView>
);
