import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { describeError } from "~/i18n/format";
import Button from "./Button";
import Notice from "./Notice";
import Sheet from "./Sheet";

/** Asks before an action. It closes once `onConfirm` resolves, and shows the reason if it fails. */
export default function ConfirmSheet({
  title,
  text,
  confirmLabel,
  danger,
  disabled,
  onConfirm,
  onDismiss,
  children,
}) {
  const { t } = useTranslation();
  const [{ busy, error }, setAttempt] = useState({});

  async function confirm() {
    setAttempt({ busy: true });
    try {
      await onConfirm();
      onDismiss();
    } catch (failure) {
      setAttempt({ error: failure });
    }
  }

  return (
    <Sheet
      title={title}
      onDismiss={onDismiss}
      testID="confirm-sheet"
      footer={
        <>
          {error && <Notice tone="error" text={describeError(error)} />}
          <Button
            testID="confirm"
            danger={danger}
            disabled={disabled}
            loading={busy}
            onPress={confirm}
          >
            {confirmLabel}
          </Button>
          <Button mode="text" onPress={onDismiss}>
            {t("common.cancel")}
          </Button>
        </>
      }
    >
      {text && <Text variant="bodyLarge">{text}</Text>}
      {children}
    </Sheet>
  );
}
