import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import Button from "~/components/Button";
import Icon from "~/components/Icon";
import PostRow from "~/containers/PostRow";
import { formatAge } from "~/i18n/format";
import { RADIUS, themedStyles } from "~/theme";

export default function HiddenPost({ post, onRule }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const postId = post.id;
  return (
    <PostRow
      testID="hidden-post"
      post={post}
      style={styles.card}
      onPress={() => navigation.navigate("PostDetail", { postId })}
    >
      <Text variant="titleSmall">
        {t("post.postedBy")} {post.owner.displayName}
      </Text>
      <Text variant="bodyMedium">{post.description}</Text>
      {post.reports.length > 0 && (
        <View style={styles.reports}>
          {post.reports.map(({ id, reason, note, createdAt }) => (
            <View key={id} style={styles.report}>
              <Icon name="flag-outline" size={18} />
              <View style={styles.words}>
                <Text variant="labelMedium">
                  {t(`post.report.reasons.${reason}`)} · {formatAge(createdAt)}
                </Text>
                {Boolean(note) && <Text variant="bodyMedium">{note}</Text>}
              </View>
            </View>
          ))}
        </View>
      )}
      <View style={styles.rulings}>
        {["restore", "remove"].map((ruling) => (
          <Button
            key={ruling}
            mode="outlined"
            danger={ruling === "remove"}
            icon={ruling === "remove" ? "trash-can-outline" : "eye-outline"}
            style={styles.ruling}
            onPress={() => onRule({ postId, ruling })}
          >
            {t(`profile.moderation.${ruling}.action`)}
          </Button>
        ))}
      </View>
    </PostRow>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { marginBottom: 12 },
  words: { flex: 1, gap: 2 },
  reports: {
    gap: 8,
    padding: 12,
    borderRadius: RADIUS,
    backgroundColor: colors.surfaceVariant,
  },
  report: { flexDirection: "row", gap: 8 },
  rulings: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  ruling: { flexGrow: 1 },
}));
