// Each font is imported by its own path, which keeps the other weights out of the bundle.
import { Fraunces_400Regular } from "@expo-google-fonts/fraunces/400Regular";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { loadAsync as loadFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState } from "react";

import type { AppServices } from "@/services/appServices";
import { type DiaryStore, openDiaryStore } from "@/store/diaryStore";

const FONTS = {
  Fraunces_400Regular,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  ...Ionicons.font,
};

type StartupState =
  | { status: "loading" }
  | { status: "ready"; store: DiaryStore }
  | { status: "failed"; error: unknown };

interface Startup {
  state: StartupState;
  retryStartup: () => void;
}

const startApp = async (createServices: () => Promise<AppServices>): Promise<StartupState> => {
  try {
    const [services] = await Promise.all([createServices(), loadFonts(FONTS)]);
    return { status: "ready", store: openDiaryStore(services) };
  } catch (error) {
    return { status: "failed", error };
  }
};

/** Loads the fonts and the diary behind the splash screen. */
export const useStartup = (createServices: () => Promise<AppServices>): Startup => {
  const [state, setState] = useState<StartupState>({ status: "loading" });

  useEffect(() => {
    if (state.status === "loading") {
      void startApp(createServices).then(setState);
    } else {
      hideSplashScreen();
    }
  }, [state.status, createServices]);

  return { state, retryStartup: () => setState({ status: "loading" }) };
};
