import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import Notice from "~/components/Notice";
import { describeError } from "~/i18n/format";
import { api } from "~/network/api";
import ServerError from "~/network/ServerError";
import { useServerConfig } from "~/stores/serverConfig";
import { beginSession } from "~/stores/session";
import GoogleButton, { buildSupportsGoogle } from "./GoogleButton";

export default function GoogleSignIn() {
  const { t } = useTranslation();
  const { googleSignIn, googleClientId } = useServerConfig();
  const [error, setError] = useState(null);
  const signIn = useCallback((idToken) => {
    setError(null);
    return api
      .post("/auth/google", { idToken })
      .then(beginSession)
      .catch(setError);
  }, []);

  if (!googleSignIn || !buildSupportsGoogle()) return null;
  return (
    <>
      <Text variant="bodySmall" style={{ textAlign: "center" }}>
        {t("welcome.or")}
      </Text>
      <GoogleButton
        clientId={googleClientId}
        onToken={signIn}
        onError={setError}
      />
      {error && (
        <Notice
          tone="error"
          text={
            error instanceof ServerError
              ? describeError(error)
              : t("welcome.googleFailed")
          }
        />
      )}
    </>
  );
}
