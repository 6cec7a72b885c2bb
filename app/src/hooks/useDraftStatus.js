import { useTranslation } from "react-i18next";
import { formatDateTime } from "~/i18n/format";
import { useConnection } from "~/network/connection";
import { useOutbox } from "~/outbox";
import { describeDraftRefusal, useDraftProgress } from "~/stores/publishing";

const ICONS = {
  unfinished: "pencil-outline",
  refused: "alert-circle-outline",
  limited: "clock-outline",
  offline: "cloud-off-outline",
  sending: "cloud-upload-outline",
};

function stateOf(entry, online) {
  if (!entry) return "unfinished";
  if (entry.refusal) return "refused";
  if (entry.limitedUntil) return "limited";
  return online ? "sending" : "offline";
}

/** Where a draft stands on its way to the server, as a `state` and in words. */
export default function useDraftStatus({ id, postId }) {
  const { t } = useTranslation();
  const entry = useOutbox(({ entries }) =>
    entries.find(({ clientId }) => clientId === id),
  );
  const online = useConnection((connection) => connection.online);
  const progress = useDraftProgress((shares) => shares[id] ?? 0);
  const state = stateOf(entry, online);
  return {
    state,
    progress,
    icon: ICONS[state],
    text: t(`form.${postId ? "editState" : "postState"}.${state}`, {
      reason: entry?.refusal && describeDraftRefusal(entry.refusal),
      when: entry?.limitedUntil && formatDateTime(entry.limitedUntil),
    }),
  };
}
