import { useState } from "react";
import { useOutbox } from "~/outbox";

/**
 * Whether the draft `id` is with the outbox. It stays true once the draft is sent or
 * discarded, so that the closing screen does not flash an empty form.
 */
export default function useIsQueued(id, draft) {
  const hasEntry = useOutbox(({ entries }) =>
    entries.some(({ clientId }) => clientId === id),
  );
  const [wasQueued, setWasQueued] = useState(hasEntry);
  const isWithdrawn = draft && !draft.isSubmitted;
  const isQueued = hasEntry || (wasQueued && !isWithdrawn);
  if (isQueued !== wasQueued) setWasQueued(isQueued);
  return isQueued;
}
