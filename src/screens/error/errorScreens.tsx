import type { ReactNode } from "react";
import type { FallbackProps } from "react-error-boundary";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Illustration } from "@/components/fragrance/illustration";
import { Button } from "@/components/ui/button";
import { EmptyScreen } from "@/components/ui/emptyState";
import { Text } from "@/components/ui/text";
import { UnsupportedSchemaVersionError } from "@/domain/model/schemaVersion";

interface RetryProps {
  error: unknown;
  onRetry: () => void;
}

interface ErrorScreenProps extends RetryProps {
  title: string;
  message: string;
}

const ErrorScreen = ({ title, message, error, onRetry }: ErrorScreenProps): ReactNode => {
  const insets = useSafeAreaInsets();
  return (
    <View className="bg-background flex-1" style={{ paddingTop: insets.top }}>
      <EmptyScreen artwork={<Illustration name="noMatch" />} title={title} message={message}>
        <Button label="Retry" onPress={onRetry} />
        <Text
          selectable
          variant="caption"
          tone="muted"
          numberOfLines={3}
          className="pt-2 text-center"
        >
          {String(error)}
        </Text>
      </EmptyScreen>
    </View>
  );
};

export const StartupErrorScreen = ({ error, onRetry }: RetryProps): ReactNode => (
  <ErrorScreen
    title="Couldn't open your diary"
    message={
      error instanceof UnsupportedSchemaVersionError
        ? "It was saved by a newer version of Linger. Update the app to open it."
        : "Nothing has been deleted. Check that your phone has free storage, then try again."
    }
    error={error}
    onRetry={onRetry}
  />
);

export const RenderErrorScreen = ({ error, resetErrorBoundary }: FallbackProps): ReactNode => (
  <ErrorScreen
    title="Something went wrong"
    message="Everything you saved is still on this phone."
    error={error}
    onRetry={resetErrorBoundary}
  />
);
