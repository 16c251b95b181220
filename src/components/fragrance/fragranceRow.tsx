import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { useIsLargeText } from "@/components/ui/layoutSize";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Fragrance } from "@/domain/model/fragrance";
import { mergeClassNames } from "@/lib/classNames";

import { Thumbnail } from "./thumbnail";

interface FragranceRowProps extends PropsWithChildren {
  fragrance: Fragrance;
  detail: string;
  /** Shown below `detail`. */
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
  detail,
  footer,
  valueLabel,
  thumbnailSize = 48,
  className,
  children,
  ...props
}: FragranceRowProps): ReactNode => {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={[fragrance.name, detail, valueLabel].filter(Boolean).join(", ")}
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
          </Text>
          <Text
            variant="detail"
            tone="muted"
            numberOfLines={isLargeText ? 2 : 1}
            ellipsizeMode={isLargeText ? "tail" : "middle"}
          >
            {detail}
          </Text>
          {footer}
        </View>
        {children}
      </View>
    </Touchable>
  );
};
