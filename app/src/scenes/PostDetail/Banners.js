import { isOnMap } from "@lost-pet-map/core";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Button from "~/components/Button";
import Notice from "~/components/Notice";
import { OwnerNotices, VisibilityNotice } from "~/containers/PostStatus";

export default function Banners({ post, isMine, justPublished, onShare }) {
  const { t } = useTranslation();
  const asksToShare =
    isMine && justPublished && post.status === "open" && isOnMap(post);
  return (
    <>
      <VisibilityNotice post={post} />
      {asksToShare && (
        <Notice
          testID="just-published"
          tone="success"
          title={t("post.published.title")}
          text={t("post.published.text")}
        >
          <Button
            mode="outlined"
            icon="share-variant"
            style={styles.share}
            onPress={onShare}
          >
            {t("post.actions.share")}
          </Button>
        </Notice>
      )}
      {isMine && <OwnerNotices post={post} />}
    </>
  );
}

const styles = StyleSheet.create({
  share: { alignSelf: "flex-start", marginTop: 4 },
});
