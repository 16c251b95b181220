import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { FragranceDetails } from "@/domain/model/fragrance";
import type { WearDetails } from "@/domain/model/wear";
import type { WearFilter } from "@/domain/queries/history";
import type { LocalDate, LocalMonth } from "@/lib/localDate";

export type RankingName = "rotation" | "stale" | "costPerWear" | "mostWorn" | "leastWorn";

export type TabParams = {
  Today: undefined;
  /** Without `month` or `selectedDate`, History follows the current month. */
  History: { month?: LocalMonth; selectedDate?: LocalDate; filter?: WearFilter } | undefined;
  Collection: undefined;
  Insights: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  WearDetail: { wearId: string };
  /** Edits `wearId`, or else creates a wear that starts from `prefill`. */
  WearEditor: { wearId?: string; prefill?: Partial<WearDetails> } | undefined;
  FragranceDetail: { fragranceId: string };
  /** Edits `fragranceId`, or else creates a fragrance that starts from `prefill`. */
  FragranceEditor: { fragranceId?: string; prefill?: Partial<FragranceDetails> };
  Combinations: undefined;
  CombinationDetail: { combinationId: string };
  Ranking: { rankingName: RankingName };
  Settings: undefined;
  CsvImport: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;
export type TabScreenProps<Name extends keyof TabParams> = BottomTabScreenProps<TabParams, Name>;

declare global {
  namespace ReactNavigation {
    // Types every useNavigation() call.
    interface RootParamList extends StackParams {}
  }
}
