import type { ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import RootToast from "react-native-root-toast";

import { Icon } from "./icon";
import { Text } from "./text";

const SHORT_DURATION_MS = 2000;
const LONG_DURATION_MS = 5000;
/** Below the header, so that its buttons stay reachable. */
const TOP_OFFSET = 58;

interface ToastOptions {
  message: string;
  isError?: boolean;
  /** The whole toast acts as this button, because screen readers see a toast as one element. */
  action?: { label: string; onPress: () => void };
}

const ToastContent = ({ message, isError = false, action }: ToastOptions): ReactNode => (
  <View className="min-h-12 max-w-75 flex-row items-center gap-2.5 rounded-3xl bg-primary px-4 py-2.5 shadow-lg">
    <Icon name={isError ? "alert-circle" : "checkmark-circle"} tone="inverse" />
    <Text variant="label" tone="inverse" numberOfLines={4} className="shrink">
      {message}
    </Text>
    {action && (
      <Text variant="strong" tone="inverse" className="pl-1.5 underline">
        {action.label}
      </Text>
    )}
  </View>
);

let visibleToast: unknown = null;

const hideToast = (): void => {
  if (visibleToast !== null) {
    RootToast.hide(visibleToast);
    visibleToast = null;
  }
};

/** Shows a toast in place of any visible one. */
export const showToast = (options: ToastOptions): void => {
  const { message, isError = false, action } = options;
  hideToast();
  AccessibilityInfo.announceForAccessibility(message);
  visibleToast = RootToast.show(<ToastContent {...options} />, {
    // At the bottom, a keyboard that is already open would cover the toast.
    position: TOP_OFFSET,
    duration: isError || action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    opacity: 1,
    shadow: false,
    containerStyle: { padding: 0, marginHorizontal: 0, backgroundColor: "transparent" },
    accessibilityRole: action ? "button" : "alert",
    accessibilityLabel: action ? `${message}. ${action.label}` : message,
    hideOnPress: false,
    onPress: () => {
      hideToast();
      action?.onPress();
    },
  });
};
