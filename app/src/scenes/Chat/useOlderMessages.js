import { useCallback, useEffect, useRef, useState } from "react";
import { resync } from "~/network/socket";
import { loadOlder } from "~/stores/history";

/** `load()` fetches the page above. After a failure, the next reconnect does. */
export default function useOlderMessages(id) {
  const [failed, setFailed] = useState(false);
  const isLoading = useRef(false);
  const load = useCallback(async () => {
    if (isLoading.current) return;
    isLoading.current = true;
    setFailed(false);
    await loadOlder(id).catch(() => setFailed(true));
    isLoading.current = false;
  }, [id]);
  useEffect(() => (failed ? resync.on(load) : undefined), [failed, load]);
  return { failed, load };
}
