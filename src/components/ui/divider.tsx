import type { ReactNode } from "react";
import { View } from "react-native";

export const Divider = (): ReactNode => <View className="bg-border h-px" />;
