import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import type { CombinationUsage } from "@/domain/queries/combinations";

import { NO_COMBINATIONS_MESSAGE } from "./combinationLabels";
import { CombinationRow } from "./combinationRow";

const MAX_ROW_COUNT = 5;

interface CombinationsSectionProps {
  title: string;
  usages: readonly CombinationUsage[];
}

/** The first few of `usages`, with a link to the Combinations screen. */
export const CombinationsSection = ({ title, usages }: CombinationsSectionProps): ReactNode => {
  const navigation = useNavigation();
  return (
    <Section
      title={title}
      action={{
        label: "See all",
        accessibilityLabel: "See all combinations",
        onPress: () => navigation.navigate("Combinations"),
      }}
    >
      {usages.length === 0 && <Notice icon="bookmark-outline" message={NO_COMBINATIONS_MESSAGE} />}
      {usages.slice(0, MAX_ROW_COUNT).map((usage) => (
        <CombinationRow
          key={usage.combination.id}
          usage={usage}
          onPress={() =>
            navigation.navigate("CombinationDetail", { combinationId: usage.combination.id })
          }
        />
      ))}
    </Section>
  );
};
