import { useTranslation } from "react-i18next";
import Notice from "~/components/Notice";
import { isOwn } from "~/stores/posts";

const LOOKS = {
  hidden: { tone: "warning", icon: "eye-off-outline" },
  removed: { tone: "error", icon: "cancel" },
};

/** The warning on a hidden or removed post. With `isBrief`, only its name. */
export default function VisibilityNotice({ post, isBrief }) {
  const { t } = useTranslation();
  const { visibility } = post;
  if (!LOOKS[visibility]) return null;
  const reader = isOwn(post) ? "owner" : "moderator";
  return (
    <Notice
      testID="visibility-notice"
      {...LOOKS[visibility]}
      title={t(`post.${visibility}.title`)}
      text={!isBrief && t(`post.${visibility}.${reader}`)}
    />
  );
}
