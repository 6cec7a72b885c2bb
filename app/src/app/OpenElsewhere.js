import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import Page from "~/components/Page";

/** Stands in a browser tab that another has taken over from, until the user comes back to it. */
export default function OpenElsewhere({ onReturn }) {
  const { t } = useTranslation();
  useEffect(() => {
    const changes = AppState.addEventListener(
      "change",
      (state) => state === "active" && onReturn(),
    );
    return () => changes.remove();
  }, [onReturn]);
  return (
    <Page>
      <EmptyState icon="tab" text={t("welcome.elsewhere")}>
        <Button onPress={onReturn}>{t("welcome.useHere")}</Button>
      </EmptyState>
    </Page>
  );
}
