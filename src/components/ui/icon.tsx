import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { withUniwind } from "uniwind";

import { type Tone, TONE_CLASS_NAMES } from "./text";

const StyledIonicons = withUniwind(Ionicons);

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** A decorative glyph. The control around it supplies the accessibility label. */
export const Icon = ({ name, size = 20, tone = "default" }: IconProps): ReactNode => (
  <StyledIonicons aria-hidden name={name} size={size} className={TONE_CLASS_NAMES[tone]} />
);
