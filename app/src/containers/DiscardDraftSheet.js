import { useTranslation } from "react-i18next";
import ConfirmSheet from "~/components/ConfirmSheet";
import { discardDraft } from "~/stores/drafts";

export default function DiscardDraftSheet({ draft, onDiscarded, onDismiss }) {
  const { t } = useTranslation();
  const kind = draft.postId ? "edit" : "post";
  return (
    <ConfirmSheet
      danger
      title={t(`form.discard.${kind}Title`)}
      text={t(`form.discard.${kind}Text`)}
      confirmLabel={t("common.discard")}
      onConfirm={() => discardDraft(draft.id).then(onDiscarded)}
      onDismiss={onDismiss}
    />
  );
}
