import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { DateHeading } from "@/components/calendar/dateHeading";
import { describeRating, Stars } from "@/components/ui/stars";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { summarizeWear } from "@/components/wear/wearSummary";
import type { Wear } from "@/domain/model/wear";
import type { LocalDate } from "@/lib/localDate";

interface WearNoteRowProps {
  wear: Wear;
  today: LocalDate;
}

export const WearNoteRow = ({ wear, today }: WearNoteRowProps): ReactNode => {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-valuetext={describeRating(wear.overall)}
      className="gap-0.5 py-3"
      onPress={() => navigation.navigate("WearDetail", { wearId: wear.id })}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <DateHeading date={wear.date} today={today} />
        {wear.overall !== null && <Stars rating={wear.overall} />}
      </View>
      <Text variant="detail" tone="muted">
        {summarizeWear(wear)}
      </Text>
      {wear.note !== "" && <Text className="pt-1 font-serif text-lg">{wear.note}</Text>}
    </Touchable>
  );
};
