import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { PushService } from "~/notifications";
import { registerForPush } from "~/stores/notifications";

/** A tap on a notification opens its chat, or its post. */
export default function useNotificationTaps() {
  const navigation = useNavigation();
  useEffect(() => {
    // The token only records the device, so a failure can wait for the next start.
    registerForPush().catch(() => {});
    return PushService.onTap(({ channelId, postId }) =>
      channelId
        ? navigation.navigate("Chat", { conversationId: channelId })
        : navigation.navigate("PostDetail", { postId }),
    );
  }, [navigation]);
}
