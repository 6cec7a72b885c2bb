import { useTranslation } from "react-i18next";
import ConfirmSheet from "~/components/ConfirmSheet";
import Notice from "~/components/Notice";
import { isOnMap } from "@lost-pet-map/core";
import { deletePost } from "~/stores/posts";

export default function DeleteSheet({ post, onDeleted, onDismiss }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      danger
      title={t("post.delete.question")}
      text={t("post.delete.meaning")}
      confirmLabel={t("post.delete.confirm")}
      onConfirm={() => deletePost(post.id).then(onDeleted)}
      onDismiss={onDismiss}
    >
      {isOnMap(post) && <Notice text={t("post.delete.resolveInstead")} />}
    </ConfirmSheet>
  );
}
