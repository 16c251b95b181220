import "./theme.css";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { RootSiblingParent } from "react-native-root-siblings";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { SheetProvider } from "@/components/ui/sheetProvider";
import { RootNavigator } from "@/navigation/rootNavigator";
import { RenderErrorScreen, StartupErrorScreen } from "@/screens/error/errorScreens";
import type { AppServices } from "@/services/appServices";
import { DiaryStoreContext } from "@/store/hooks";

import { useStartup } from "./useStartup";

interface AppProps {
  createServices: () => Promise<AppServices>;
}

const AppContent = ({ createServices }: AppProps): ReactNode => {
  const { state, retryStartup } = useStartup(createServices);
  if (state.status === "loading") {
    return null;
  }
  if (state.status === "failed") {
    return <StartupErrorScreen error={state.error} onRetry={retryStartup} />;
  }
  return (
    <DiaryStoreContext value={state.store}>
      <SheetProvider>
        <RootNavigator />
      </SheetProvider>
    </DiaryStoreContext>
  );
};

export const App = ({ createServices }: AppProps): ReactNode => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <ErrorBoundary FallbackComponent={RenderErrorScreen} onError={hideSplashScreen}>
          <RootSiblingParent>
            <StatusBar />
            <AppContent createServices={createServices} />
          </RootSiblingParent>
        </ErrorBoundary>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
