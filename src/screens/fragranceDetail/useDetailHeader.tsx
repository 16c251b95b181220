import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { useLayoutEffect, useState } from "react";
import { type NativeScrollEvent, type NativeSyntheticEvent, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { FavoriteButton } from "@/components/fragrance/favoriteButton";
import { HEX_BY_COLOR, TINT_OPACITY } from "@/components/fragrance/palette";
import { HeaderButton } from "@/components/ui/headerButton";
import { GRID_MAX_FONT_SCALE, Text } from "@/components/ui/text";
import { useThemeColor } from "@/components/ui/theme";
import type { Fragrance } from "@/domain/model/fragrance";
import { blendColors } from "@/lib/color";

import { HERO_HEIGHT } from "./fragranceHero";

/** The centered title keeps this distance from both edges. */
const HEADER_BUTTONS_WIDTH = 112;

type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

/**
 * Tints the navigator's header to continue the artwork below it, and shows the name once the
 * artwork has scrolled away. Returns the list's scroll handler.
 */
export const useDetailHeader = (fragrance: Fragrance): ScrollHandler => {
  const navigation = useNavigation();
  const backgroundColor = useThemeColor("background");
  const titleMaxWidth = useSafeAreaFrame().width - 2 * HEADER_BUTTONS_WIDTH;
  const [isHeroVisible, setIsHeroVisible] = useState(true);

  useLayoutEffect(() => {
    // A native header needs an opaque color.
    const tintColor = blendColors(HEX_BY_COLOR[fragrance.color], backgroundColor, TINT_OPACITY);
    const isTinted = isHeroVisible && fragrance.photoUri === null;
    const options: NativeStackNavigationOptions = {
      title: fragrance.name,
      headerTitle: () => (
        <Text
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          style={{ maxWidth: titleMaxWidth }}
        >
          {!isHeroVisible && fragrance.name}
        </Text>
      ),
      headerStyle: { backgroundColor: isTinted ? tintColor : backgroundColor },
      headerRight: () => (
        <View className="flex-row items-center">
          <FavoriteButton fragrance={fragrance} />
          <HeaderButton
            label="Edit"
            onPress={() => navigation.navigate("FragranceEditor", { fragranceId: fragrance.id })}
          />
        </View>
      ),
    };
    navigation.setOptions(options);
  }, [navigation, fragrance, backgroundColor, isHeroVisible, titleMaxWidth]);

  return (event) => setIsHeroVisible(event.nativeEvent.contentOffset.y < HERO_HEIGHT);
};
