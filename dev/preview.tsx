import "./browser/browserFixes";
import { registerRootComponent } from "expo";

import { App } from "@/app";

import { createPreviewServices } from "./browser/previewServices";

registerRootComponent(() => <App createServices={createPreviewServices} />);
