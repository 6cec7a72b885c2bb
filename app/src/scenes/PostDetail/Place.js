import { useTranslation } from "react-i18next";
import Card from "~/components/Card";
import MiniMap from "~/containers/MiniMap";

export default function Place({ post }) {
  const { t } = useTranslation();
  return (
    <Card title={t(`post.where.${post.category}`)}>
      <MiniMap post={post} />
    </Card>
  );
}
