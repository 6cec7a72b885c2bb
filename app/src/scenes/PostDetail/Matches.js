import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import Button from "~/components/Button";
import Card from "~/components/Card";
import Loading from "~/components/Loading";
import PostRow from "~/containers/PostRow";
import { MATCH_RADIUS_KM } from "~/stores/posts";
import { themedStyles } from "~/theme";

const AT_FIRST = 3;
const EACH_MORE = 10;

/** "Found near you" under a Lost post, and "Lost near you" under a Found one. */
export default function Matches({ post, matches, failed, ref }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [limit, setLimit] = useState(AT_FIRST);
  const say = (key) =>
    t(`post.matches.${post.category}.${key}`, { km: MATCH_RADIUS_KM });
  const count = matches?.length ?? 0;

  function note() {
    if (count > 0) return say("some");
    return failed ? t("post.matches.failed") : say("none");
  }

  return (
    <Card testID="matches" ref={ref} title={say("title")}>
      {matches || failed ? (
        <Text variant="bodyMedium">{note()}</Text>
      ) : (
        <Loading />
      )}
      {matches?.slice(0, limit).map((match) => (
        <PostRow
          key={match.id}
          post={match}
          testID="match"
          style={styles.match}
          onPress={() => navigation.push("PostDetail", { postId: match.id })}
        >
          <Button
            mode="outlined"
            icon="chat"
            onPress={() => navigation.navigate("Chat", { postId: match.id })}
          >
            {t("post.actions.message")}
          </Button>
        </PostRow>
      ))}
      {count > limit && (
        <Button mode="text" onPress={() => setLimit(limit + EACH_MORE)}>
          {t("post.matches.more", { left: count - limit })}
        </Button>
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  match: { borderWidth: 1, borderColor: colors.outlineVariant },
}));
