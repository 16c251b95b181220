import { Fragment, type ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { RATING_KEYS, type RatingKey } from "@/domain/model/wear";

interface RatingsCardProps {
  renderRow: (ratingKey: RatingKey) => ReactNode;
}

export const RatingsCard = ({ renderRow }: RatingsCardProps): ReactNode => (
  <Card>
    {RATING_KEYS.map((ratingKey, index) => (
      <Fragment key={ratingKey}>
        {index > 0 && (
          <View className="px-4">
            <Divider />
          </View>
        )}
        {renderRow(ratingKey)}
      </Fragment>
    ))}
  </Card>
);
