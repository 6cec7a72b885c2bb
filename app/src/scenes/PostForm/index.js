import { CommonActions, StackActions } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import Loading from "~/components/Loading";
import usePost from "~/hooks/usePost";
import { describeError } from "~/i18n/format";
import { randomId } from "~/lib/randomId";
import { resumableDraft, useDrafts } from "~/stores/drafts";
import { loadPost } from "~/stores/posts";
import { draftSent } from "~/stores/publishing";
import Queued from "./Queued";
import useIsQueued from "./useIsQueued";
import Wizard from "./Wizard";

/** Creates a post, or edits `postId`. It goes on with `draftId`, or with what was left unfinished. */
export default function PostForm({ navigation, route }) {
  const { t } = useTranslation();
  const { postId, draftId } = route.params ?? {};
  const [id, setId] = useState(
    () => draftId ?? resumableDraft(postId)?.id ?? randomId(),
  );
  const [isLeaving, setLeaving] = useState(false);
  const { post, failure } = usePost(postId);
  const draft = useDrafts(({ drafts }) => drafts.find((one) => one.id === id));
  const isQueued = useIsQueued(id, draft);

  useEffect(() => {
    navigation.setOptions({
      title: t(postId ? "form.editTitle" : "form.newTitle"),
    });
  }, [navigation, postId, t]);

  function leave() {
    setLeaving(true);
    navigation.pop();
  }

  useEffect(
    () =>
      draftSent.on((sentId, sent) => {
        if (sentId !== id || isLeaving) return;
        setLeaving(true);
        // With a `target`, it acts on the form, also when a notification opened a chat over it.
        navigation.dispatch({
          ...(postId
            ? CommonActions.goBack()
            : StackActions.replace("PostDetail", { postId: sent.id })),
          target: navigation.getState().key,
        });
      }),
    [id, isLeaving, navigation, postId],
  );

  // A submitted draft that is gone without being sent was discarded.
  const isGone = isQueued && !draft;
  useEffect(() => {
    if (isGone && !isLeaving) navigation.pop();
  }, [isGone, isLeaving, navigation]);

  if (isLeaving || isGone) return null;
  if (isQueued) return <Queued draft={draft} onLeave={leave} />;
  if (postId && !post && !failure) return <Loading />;
  if (postId && !post) {
    return (
      <EmptyState icon="paw-off" text={describeError({ code: failure })}>
        {failure !== "not_found" && (
          <Button onPress={() => loadPost(postId)}>{t("common.retry")}</Button>
        )}
      </EmptyState>
    );
  }
  return (
    <Wizard
      key={id}
      id={id}
      post={post}
      onStartOver={() => setId(randomId())}
      onEdited={leave}
    />
  );
}
