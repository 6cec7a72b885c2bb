import { useTranslation } from "react-i18next";
import Avatar from "~/components/Avatar";
import Button from "~/components/Button";
import Card from "~/components/Card";
import Page from "~/components/Page";
import { signOut, useUser } from "~/stores/session";

export default function Profile() {
  const { t } = useTranslation();
  const { user } = useUser();
  return (
    <Page>
      <Card title={user.displayName}>
        <Avatar user={user} size={72} />
      </Card>
      <Button mode="outlined" onPress={signOut}>
        {t("common.signOut")}
      </Button>
    </Page>
  );
}
