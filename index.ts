import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { App } from "@/app";
import { createDeviceServices } from "@/services/device/deviceServices";

void preventAutoHideAsync();

registerRootComponent(() => createElement(App, { createServices: createDeviceServices }));
