import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

/** Turns the header's arrow and Android's back into `stepBack`, while there is one. */
export default function useStepBack(stepBack) {
  const navigation = useNavigation();

  useEffect(() => {
    // The swipe would close the whole form, and would fight with dragging the map.
    navigation.setOptions({ gestureEnabled: false });
  }, [navigation]);

  useEffect(
    () =>
      navigation.addListener("beforeRemove", (event) => {
        if (!stepBack || event.data.action.type !== "GO_BACK") return;
        event.preventDefault();
        stepBack();
      }),
    [navigation, stepBack],
  );
}
