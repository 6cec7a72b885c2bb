import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import Button from "~/components/Button";
import Card from "~/components/Card";
import FieldNote from "~/components/FieldNote";
import Icon from "~/components/Icon";
import Photo from "~/components/Photo";
import StatusBadge from "~/components/StatusBadge";
import Touchable from "~/components/Touchable";
import { formatAge, formatArea } from "~/i18n/format";
import { RADIUS, themedStyles } from "~/theme";

export default function HiddenPost({ post, onRule }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const postId = post.id;
  return (
    <Card testID="hidden-post" style={styles.card}>
      <Touchable
        role="button"
        style={styles.summary}
        onPress={() => navigation.navigate("PostDetail", { postId })}
      >
        <Photo isPrivate url={post.thumbnailUrl} style={styles.photo} />
        <View style={styles.words}>
          <StatusBadge post={post} />
          <Text variant="titleSmall">{post.owner.displayName}</Text>
          <FieldNote hint={formatArea(post.areaName)} />
        </View>
        <Icon name="chevron-right" />
      </Touchable>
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
            icon={ruling === "remove" ? "delete-outline" : "eye-outline"}
            style={styles.ruling}
            onPress={() => onRule({ postId, ruling })}
          >
            {t(`profile.moderation.${ruling}.action`)}
          </Button>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { marginBottom: 12 },
  summary: { flexDirection: "row", alignItems: "center", gap: 12 },
  photo: { width: 72, height: 72, borderRadius: RADIUS },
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
