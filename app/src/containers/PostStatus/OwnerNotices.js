import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Button from "~/components/Button";
import Notice from "~/components/Notice";
import useLane from "~/hooks/useLane";
import { useConnection } from "~/network/connection";
import { discardEntry } from "~/outbox";
import { describeRefusal, postLane } from "~/stores/posts";

/** What became of the owner's changes to a post: those that were refused, and those that wait. */
export default function OwnerNotices({ post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useConnection((connection) => connection.online);
  const entries = useLane(postLane(post.id));
  const waiting = entries.filter(({ refusal }) => !refusal);
  // Online, a status change is gone in a blink, and a banner would only make the page jump.
  const isQuick = online && waiting.every(({ kind }) => kind === "post-status");

  return (
    <>
      {entries
        .filter(({ refusal }) => refusal)
        .map(({ clientId, kind, refusal }) => (
          <Notice
            key={clientId}
            testID="change-refused"
            tone="error"
            title={t(`post.refused.${kind}`)}
            text={describeRefusal(refusal)}
          >
            <View style={styles.buttons}>
              {kind === "post-edit" ? (
                // Dismissing it would throw away what was typed.
                <Button
                  mode="outlined"
                  danger
                  onPress={() =>
                    navigation.navigate("PostForm", {
                      postId: post.id,
                      draftId: clientId,
                    })
                  }
                >
                  {t("post.refused.review")}
                </Button>
              ) : (
                <Button
                  mode="outlined"
                  danger
                  onPress={() => discardEntry(clientId)}
                >
                  {t("post.refused.dismiss")}
                </Button>
              )}
            </View>
          </Notice>
        ))}
      {waiting.length > 0 && !isQuick && (
        <Notice
          testID="change-waiting"
          icon="clock-outline"
          title={t(`post.waiting.${online ? "sending" : "offline"}`)}
          text={t(
            `post.waiting.${post.isBeingDeleted ? "deletion" : "change"}`,
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8, paddingTop: 4 },
});
