import { useCallback, useEffect, useRef, useState } from "react";
import { resync } from "~/network/socket";
import { loadOlder } from "~/stores/history";

// For its first 100 ms FlashList holds on to an index, which rows put above it would shift.
const OPENING_MS = 300;

/** Fetches the page above once the list's top is near. After a failure, a tap or a reconnect does. */
export default function useOlderMessages(listRef, id, canLoad) {
  const [failed, setFailed] = useState(false);
  const [isOpening, setOpening] = useState(true);
  const isLoading = useRef(false);
  useEffect(() => {
    const timer = setTimeout(() => setOpening(false), OPENING_MS);
    return () => clearTimeout(timer);
  }, []);

  const load = useCallback(async () => {
    if (isLoading.current) return;
    isLoading.current = true;
    setFailed(false);
    await loadOlder(id).catch(() => setFailed(true));
    isLoading.current = false;
  }, [id]);
  useEffect(() => (failed ? resync.on(load) : undefined), [failed, load]);

  // Not onStartReached, which stays silent if a page leaves the list still near its top.
  const loadIfNear = useCallback(() => {
    const list = listRef.current;
    if (!canLoad || isOpening || failed || !list) return;
    if (list.getAbsoluteLastScrollOffset() < list.getWindowSize().height)
      load();
  }, [listRef, canLoad, isOpening, failed, load]);
  useEffect(loadIfNear, [loadIfNear]);

  return { failed, load, loadIfNear };
}
