import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TabHeader } from "@/components/tabHeader";
import { Icon } from "@/components/ui/icon";
import { useThemeColor } from "@/components/ui/theme";
import { CollectionScreen } from "@/screens/collection/collectionScreen";
import { HistoryScreen } from "@/screens/history/historyScreen";
import { InsightsScreen } from "@/screens/insights/insightsScreen";
import { TodayScreen } from "@/screens/today/todayScreen";

import type { TabParams } from "./routes";

const Tab = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 54;
const TAB_ICONS = {
  Today: "sunny",
  History: "calendar",
  Collection: "grid",
  Insights: "stats-chart",
} as const;

export const TabNavigator = (): ReactNode => {
  const insets = useSafeAreaInsets();
  const inactiveColor = useThemeColor("muted-foreground");
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        header: () => <TabHeader title={route.name} hasDate={route.name === "Today"} />,
        tabBarAccessibilityLabel: `${route.name} tab`,
        tabBarInactiveTintColor: inactiveColor,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { fontSize: 11, lineHeight: 14 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
        tabBarIcon: ({ focused }) =>
          focused ? (
            <Icon name={TAB_ICONS[route.name]} size={24} />
          ) : (
            <Icon name={`${TAB_ICONS[route.name]}-outline`} size={24} tone="muted" />
          ),
      })}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Collection" component={CollectionScreen} />
      <Tab.Screen name="Insights" component={InsightsScreen} />
    </Tab.Navigator>
  );
};
