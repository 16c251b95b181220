import { StackActions, useNavigation, useRoute } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";

/** Rendered by a screen whose record no longer exists. Removes that screen at any stack depth. */
export const DeletedRecordExit = (): ReactNode => {
  const navigation = useNavigation();
  const routeKey = useRoute().key;

  useEffect(() => {
    // With both source and target set, pop removes the source route instead of the top one.
    navigation.dispatch((state) => ({
      ...StackActions.pop(),
      source: routeKey,
      target: state.key,
    }));
  }, [navigation, routeKey]);

  return null;
};
