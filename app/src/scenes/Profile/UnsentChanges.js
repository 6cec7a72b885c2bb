import { useTranslation } from "react-i18next";
import Button from "~/components/Button";
import Notice from "~/components/Notice";
import { describeError } from "~/i18n/format";
import { useConnection } from "~/network/connection";
import { discardEntry } from "~/outbox";
import { useProfileWrites } from "~/stores/profile";

export default function UnsentChanges() {
  const { t } = useTranslation();
  const online = useConnection((connection) => connection.online);
  const writes = useProfileWrites();
  const refused = writes.find(({ refusal }) => refusal);
  if (refused) {
    return (
      <Notice
        tone="error"
        title={t("profile.refused")}
        text={describeError(refused.refusal)}
      >
        <Button mode="outlined" onPress={() => discardEntry(refused.clientId)}>
          {t("common.close")}
        </Button>
      </Notice>
    );
  }
  if (online || writes.length === 0) return null;
  return <Notice icon="cloud-off-outline" text={t("profile.waiting")} />;
}
