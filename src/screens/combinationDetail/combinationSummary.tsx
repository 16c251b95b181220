import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { CombinationMenu } from "@/components/combination/combinationMenu";
import { Banner } from "@/components/fragrance/banner";
import { Card } from "@/components/ui/card";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { NameHeading } from "@/components/ui/nameHeading";
import { Section } from "@/components/ui/section";
import { Statistics } from "@/components/ui/statistics";
import { AverageRatings } from "@/components/wear/averageRatings";
import { listWearStatistics } from "@/components/wear/wearStatistics";
import type { CombinationUsage } from "@/domain/queries/combinations";
import type { LocalDate } from "@/lib/localDate";

interface CombinationSummaryProps {
  usage: CombinationUsage;
  today: LocalDate;
}

export const CombinationSummary = ({
  usage: { combination, fragrances, wears },
  today,
}: CombinationSummaryProps): ReactNode => {
  const navigation = useNavigation();
  const [firstFragrance] = fragrances;
  return (
    <View className="gap-6 pt-1">
      <View className="gap-2">
        <Banner fragrances={fragrances} className="mb-2 rounded-2xl" />
        <View className="-mr-2.5 flex-row">
          <View className="flex-1">
            <NameHeading name={combination.name} />
          </View>
          <CombinationMenu combination={combination} />
        </View>
        <ChipGroup>
          {fragrances.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              trailingIcon="chevron-forward"
              onPress={() => navigation.navigate("FragranceDetail", { fragranceId: id })}
            />
          ))}
        </ChipGroup>
        <Card className="mt-1">
          <Statistics items={listWearStatistics(wears, today)} />
        </Card>
      </View>
      {firstFragrance && <AverageRatings wears={wears} color={firstFragrance.color} />}
      <Section title="Wears" />
    </View>
  );
};
