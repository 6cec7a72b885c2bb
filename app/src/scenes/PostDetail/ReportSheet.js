import { QUOTAS, reportSchema } from "@lost-pet-map/core";
import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import Button from "~/components/Button";
import Notice from "~/components/Notice";
import Sheet from "~/components/Sheet";
import useLane from "~/hooks/useLane";
import useSchemaForm from "~/hooks/useSchemaForm";
import { formatDateTime } from "~/i18n/format";
import { useConnection } from "~/network/connection";
import { onReportAnswer, reportLane } from "~/stores/posts";
import ReportForm from "./ReportForm";

/** What to say of the user's report on a post, or null before there is one. */
function useReportNews(postId) {
  const { t } = useTranslation();
  const online = useConnection((connection) => connection.online);
  const [waiting] = useLane(reportLane(postId));
  const [answer, setAnswer] = useState(null);
  useEffect(() => onReportAnswer(postId, setAnswer), [postId]);

  if (answer)
    return { tone: answer.accepted ? "success" : "warning", text: answer.text };
  if (!waiting) return null;
  if (waiting.limitedUntil) {
    const when = formatDateTime(waiting.limitedUntil);
    const { max } = QUOTAS.reports;
    return { tone: "warning", text: t("post.report.limited", { max, when }) };
  }
  return {
    icon: "clock-outline",
    text: t(online ? "post.waiting.sending" : "post.report.waiting"),
  };
}

export default function ReportSheet({ postId, onDismiss }) {
  const { t } = useTranslation();
  const news = useReportNews(postId);
  const form = useSchemaForm(reportSchema, {
    defaultValues: { note: "" },
    messages: { reason: t("post.report.chooseReason") },
  });
  const note = useWatch({ control: form.control, name: "note" });

  return (
    <Sheet
      testID="report-sheet"
      title={t("post.report.title")}
      // A stray tap outside must not lose a typed note; Cancel still closes.
      onDismiss={news || !note ? onDismiss : Keyboard.dismiss}
      footer={
        <Button mode={news ? "contained" : "text"} onPress={onDismiss}>
          {t(news ? "common.close" : "common.cancel")}
        </Button>
      }
    >
      {news ? <Notice {...news} /> : <ReportForm postId={postId} form={form} />}
    </Sheet>
  );
}
