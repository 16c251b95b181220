import type { ReactNode } from "react";

import { GRID_MAX_FONT_SCALE, Text } from "./text";

/** About two lines at the display size. */
const MAX_DISPLAY_NAME_LENGTH = 32;

/** The heading of a detail screen, in a smaller size for a long `name`. */
export const NameHeading = ({ name }: { name: string }): ReactNode => (
  <Text
    role="heading"
    variant={name.length > MAX_DISPLAY_NAME_LENGTH ? "title" : "display"}
    maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
  >
    {name}
  </Text>
);
