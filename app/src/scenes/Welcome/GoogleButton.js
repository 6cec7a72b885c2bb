import { useState } from "react";
import { useTranslation } from "react-i18next";
import { askGoogleForToken } from "~/auth/googleOnPhone";
import Button from "~/components/Button";

export { buildSupportsGoogle } from "~/auth/googleOnPhone";

export default function GoogleButton({ clientId, onToken, onError }) {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);

  async function signIn() {
    setBusy(true);
    const idToken = await askGoogleForToken(clientId).catch(onError);
    if (idToken) await onToken(idToken);
    setBusy(false);
  }

  return (
    <Button mode="outlined" icon="google" loading={busy} onPress={signIn}>
      {t("welcome.google")}
    </Button>
  );
}
