import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "~/components/Button";
import Card from "~/components/Card";
import ConfirmSheet from "~/components/ConfirmSheet";
import FieldNote from "~/components/FieldNote";
import { showFailure, showToast } from "~/components/Toasts";
import { downloadMyData, hasUnsentWork } from "~/stores/profile";
import { deleteAccount, signOut } from "~/stores/session";
import LinkRow from "./LinkRow";

export default function Account({ email }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [question, setQuestion] = useState(null);
  const [running, setRunning] = useState(null);
  const dismiss = () => setQuestion(null);

  async function run(name, action) {
    setRunning(name);
    await action().catch(showFailure);
    setRunning(null);
  }

  return (
    <Card title={t("profile.account.title")}>
      <FieldNote hint={email} />
      <LinkRow
        icon="account-cancel-outline"
        label={t("profile.blocked.title")}
        onPress={() => navigation.navigate("BlockedUsers")}
      />
      <LinkRow
        icon="download-outline"
        label={t("profile.account.download")}
        loading={running === "download"}
        onPress={() => run("download", downloadMyData)}
      />
      <Button
        mode="outlined"
        icon="logout"
        loading={running === "signOut"}
        onPress={() =>
          hasUnsentWork() ? setQuestion("signOut") : run("signOut", signOut)
        }
      >
        {t("common.signOut")}
      </Button>
      <Button mode="text" danger onPress={() => setQuestion("delete")}>
        {t("profile.account.delete")}
      </Button>
      {question === "signOut" && (
        <ConfirmSheet
          danger
          title={t("profile.account.unsentTitle")}
          text={t("profile.account.unsentText")}
          confirmLabel={t("profile.account.signOutAnyway")}
          onConfirm={signOut}
          onDismiss={dismiss}
        />
      )}
      {question === "delete" && (
        <ConfirmSheet
          danger
          title={t("profile.account.deleteTitle")}
          text={t("profile.account.deleteText")}
          confirmLabel={t("profile.account.deleteConfirm")}
          onConfirm={() =>
            deleteAccount().then(() => showToast(t("profile.account.deleted")))
          }
          onDismiss={dismiss}
        />
      )}
    </Card>
  );
}
