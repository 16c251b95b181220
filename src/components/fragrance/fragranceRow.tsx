import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { useIsLargeText } from "@/components/ui/layoutSize";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { type Fragrance, getConcentrationLabel } from "@/domain/model/fragrance";
import { mergeClassNames } from "@/lib/classNames";
import { joinDetails } from "@/lib/text";

import { Thumbnail } from "./thumbnail";

/** Free text such as a house, and an optional short label. */
type Details = readonly [text: string, label: string | null];

/** Truncates the text before the label, so that a long house never hides the form or the status. */
const DetailLine = ({ details }: { details: Details }): ReactNode => {
  const [text, label] = details;
  const isLargeText = useIsLargeText();
  if (isLargeText) {
    return (
      <Text variant="detail" tone="muted">
        {joinDetails(details)}
      </Text>
    );
  }
  return (
    <View className="flex-row gap-1">
      <Text variant="detail" tone="muted" numberOfLines={1} className="shrink">
        {text}
      </Text>
      {label !== null && (
        <Text variant="detail" tone="muted" className="shrink-0">
          · {label}
        </Text>
      )}
    </View>
  );
};

interface FragranceRowProps extends PropsWithChildren {
  fragrance: Fragrance;
  details: Details;
  /** Shown below `details`. */
  footer?: ReactNode;
  /** What `children` and `footer` show, for screen readers. */
  valueLabel?: string;
  thumbnailSize?: number;
  disabled?: boolean;
  className?: string;
  onPress: () => void;
}

/** A thumbnail, a name and a line of detail, with `children` at the end. */
export const FragranceRow = ({
  fragrance,
  details,
  footer,
  valueLabel,
  thumbnailSize = 48,
  className,
  children,
  ...props
}: FragranceRowProps): ReactNode => {
  const isLargeText = useIsLargeText();
  const concentrationLabel = getConcentrationLabel(fragrance);
  return (
    <Touchable
      aria-label={[fragrance.name, concentrationLabel, joinDetails(details), valueLabel]
        .filter(Boolean)
        .join(", ")}
      className={mergeClassNames("flex-row items-center gap-3 py-2.5", className)}
      {...props}
    >
      <Thumbnail fragrances={[fragrance]} size={thumbnailSize} />
      <View
        className={mergeClassNames(
          "flex-1",
          isLargeText ? "items-start gap-1" : "flex-row items-center gap-3",
        )}
      >
        <View className={isLargeText ? "self-stretch" : "flex-1"}>
          <Text variant="name" numberOfLines={2}>
            {fragrance.name}
            {concentrationLabel !== null && (
              <Text
                variant="caption"
                tone="muted"
                className="leading-6"
              >{`  ${concentrationLabel}`}</Text>
            )}
          </Text>
          <DetailLine details={details} />
          {footer}
        </View>
        {children}
      </View>
    </Touchable>
  );
};
