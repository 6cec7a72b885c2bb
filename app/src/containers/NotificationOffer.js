import { useTranslation } from "react-i18next";
import Button from "~/components/Button";
import Notice from "~/components/Notice";
import {
  askNotificationPermission,
  useNotificationPermission,
} from "~/notifications";
import { useUser } from "~/stores/session";

/** Says what notifications are for before the system asks. Gone once the system may not ask. */
export default function NotificationOffer({ style }) {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  const isWanted = useUser(({ user }) => user?.notifyMessages);
  if (!isWanted || !["unasked", "denied"].includes(permission)) return null;
  return (
    <Notice
      icon="bell-outline"
      text={t("chat.list.offer")}
      testID="notification-offer"
      style={style}
    >
      <Button mode="outlined" onPress={askNotificationPermission}>
        {t("chat.list.turnOn")}
      </Button>
    </Notice>
  );
}
