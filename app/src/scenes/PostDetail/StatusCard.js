import { useTranslation } from "react-i18next";
import Card from "~/components/Card";
import { ProgressLine, ReopenNote } from "~/containers/PostStatus";

export default function StatusCard({ post }) {
  const { t } = useTranslation();
  return (
    <Card title={t("post.progress.title")}>
      <ProgressLine post={post} />
      <ReopenNote post={post} />
    </Card>
  );
}
