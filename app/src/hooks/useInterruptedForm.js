import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useDrafts } from "~/stores/drafts";

/** Reopens the form if the app was killed behind the camera, as Android does on a small phone. */
export default function useInterruptedForm() {
  const navigation = useNavigation();
  useEffect(() => {
    const draft = useDrafts.getState().drafts.find((one) => one.isPicking);
    if (draft)
      navigation.navigate("PostForm", {
        draftId: draft.id,
        postId: draft.postId,
      });
  }, [navigation]);
}
