import type { ReactNode } from "react";
import { View } from "react-native";

import { mergeClassNames } from "@/lib/classNames";

import { Bottle, type BottleAppearance } from "./bottle";
import { TintGradient } from "./tintGradient";

type IllustrationName =
  | "shelf"
  | "diary"
  | "collection"
  | "samples"
  | "layering"
  | "chart"
  | "favorite"
  | "noMatch";

/** `scale` is a bottle's height as a fraction of the illustration's. */
const BOTTLES_BY_NAME: Record<IllustrationName, (BottleAppearance & { scale: number })[]> = {
  shelf: [
    { shapeName: "octagon", color: "pink", scale: 0.47 },
    { shapeName: "square", color: "amber", scale: 0.7 },
    { shapeName: "cylinder", color: "green", scale: 0.55 },
  ],
  diary: [
    { shapeName: "dome", color: "blue", scale: 0.7 },
    { shapeName: "decant", color: "violet", scale: 0.58 },
  ],
  collection: [
    { shapeName: "cylinder", color: "cyan", scale: 0.56 },
    { shapeName: "round", color: "purple", scale: 0.7 },
    { shapeName: "square", color: "orange", scale: 0.5 },
  ],
  samples: [
    { shapeName: "sample", color: "olive", scale: 0.55 },
    { shapeName: "decant", color: "yellow", scale: 0.68 },
    { shapeName: "sample", color: "orange", scale: 0.55 },
  ],
  layering: [
    { shapeName: "square", color: "amber", scale: 0.68 },
    { shapeName: "round", color: "purple", scale: 0.68 },
  ],
  chart: [
    { shapeName: "cylinder", color: "blue", scale: 0.42 },
    { shapeName: "cylinder", color: "green", scale: 0.57 },
    { shapeName: "cylinder", color: "amber", scale: 0.72 },
  ],
  favorite: [{ shapeName: "round", color: "red", scale: 0.7 }],
  noMatch: [{ shapeName: "octagon", color: "violet", initial: "?", scale: 0.72 }],
};

interface IllustrationProps {
  name: IllustrationName;
  height?: number;
  className?: string;
}

/** The artwork of an empty or failed state. */
export const Illustration = ({ name, height = 164, className }: IllustrationProps): ReactNode => {
  const bottles = BOTTLES_BY_NAME[name];
  return (
    <View
      className={mergeClassNames(
        "items-center justify-center self-stretch overflow-hidden rounded-2xl",
        className,
      )}
      style={{ height }}
    >
      <TintGradient colors={bottles.map((bottle) => bottle.color)} />
      <View className="flex-row items-end">
        {bottles.map(({ scale, ...appearance }) => (
          <Bottle key={appearance.color} {...appearance} height={height * scale} />
        ))}
      </View>
    </View>
  );
};
