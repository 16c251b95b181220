import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { RANKING_TITLES } from "@/components/ranking/rankingLabels";
import { HeaderButton } from "@/components/ui/headerButton";
import { CombinationDetailScreen } from "@/screens/combinationDetail/combinationDetailScreen";
import { CombinationsScreen } from "@/screens/combinations/combinationsScreen";
import { CsvImportScreen } from "@/screens/csvImport/csvImportScreen";
import { FragranceDetailScreen } from "@/screens/fragranceDetail/fragranceDetailScreen";
import { FragranceEditorScreen } from "@/screens/fragranceEditor/fragranceEditorScreen";
import { RankingScreen } from "@/screens/ranking/rankingScreen";
import { SettingsScreen } from "@/screens/settings/settingsScreen";
import { WearDetailScreen } from "@/screens/wearDetail/wearDetailScreen";
import { WearEditorScreen } from "@/screens/wearEditor/wearEditorScreen";

import type { StackParams } from "./routes";
import { TabNavigator } from "./tabNavigator";
import { useNavigationTheme } from "./useNavigationTheme";

const Stack = createNativeStackNavigator<StackParams>();

export const RootNavigator = (): ReactNode => {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{
          headerShadowVisible: false,
          headerTitleAlign: "center",
          headerTitleStyle: { ...theme.fonts.bold, fontSize: 17 },
          headerBackButtonDisplayMode: "minimal",
          // The iOS back menu pops several screens at once, which usePreventRemove cannot block.
          headerBackButtonMenuEnabled: false,
        }}
      >
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{ headerShown: false, title: "Linger" }}
        />
        <Stack.Screen name="WearDetail" component={WearDetailScreen} />
        <Stack.Screen name="FragranceDetail" component={FragranceDetailScreen} />
        <Stack.Screen name="Combinations" component={CombinationsScreen} />
        <Stack.Screen
          name="CombinationDetail"
          component={CombinationDetailScreen}
          options={{ title: "Combination" }}
        />
        <Stack.Screen
          name="Ranking"
          component={RankingScreen}
          options={({ route }) => ({ title: RANKING_TITLES[route.params.rankingName] })}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen
          name="CsvImport"
          component={CsvImportScreen}
          options={{ title: "Import from CSV" }}
        />
        {/* Editors are cards, because sheets and toasts render behind a native iOS modal. */}
        <Stack.Group
          screenOptions={({ navigation }) => ({
            animation: "slide_from_bottom",
            animationDuration: 300,
            headerBackVisible: false,
            headerLeft: () => <HeaderButton label="Cancel" onPress={() => navigation.goBack()} />,
          })}
        >
          <Stack.Screen
            name="WearEditor"
            component={WearEditorScreen}
            options={({ route }) => ({
              title: route.params?.wearId === undefined ? "Log a wear" : "Edit wear",
            })}
          />
          <Stack.Screen
            name="FragranceEditor"
            component={FragranceEditorScreen}
            options={({ route }) => ({
              title: route.params.fragranceId === undefined ? "New fragrance" : "Edit fragrance",
            })}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
};
