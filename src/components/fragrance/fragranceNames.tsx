import { Fragment, type ReactNode } from "react";

import { Text, type TextProps } from "@/components/ui/text";
import type { Fragrance } from "@/domain/model/fragrance";

interface FragranceNamesProps extends TextProps {
  fragrances: readonly Fragrance[];
}

/** The names of layered fragrances, joined by muted plus signs. */
export const FragranceNames = ({ fragrances, ...textProps }: FragranceNamesProps): ReactNode => (
  <Text {...textProps}>
    {fragrances.map((fragrance, index) => (
      <Fragment key={fragrance.id}>
        {index > 0 && (
          <Text variant={textProps.variant} tone="muted">
            {" + "}
          </Text>
        )}
        {fragrance.name}
      </Fragment>
    ))}
  </Text>
);
