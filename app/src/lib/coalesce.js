/**
 * Runs `task(key)` one at a time per key. Calls made during a run share one more run after
 * it, so each caller gets a result that was asked for no earlier than its call.
 */
export function coalesce(task) {
  const runs = new Map();
  return function start(key) {
    const current = runs.get(key);
    if (current) {
      const again = () => start(key);
      return (current.next ??= current.done.then(again, again));
    }
    const done = task(key).finally(() => runs.delete(key));
    runs.set(key, { done });
    return done;
  };
}
