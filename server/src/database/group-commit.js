import { setImmediate as nextTurn } from "node:timers/promises";
import { Refusal } from "../plugins/errors.js";

const MAX_GROUP = 5000;
const MAX_WAITING = 50_000;

/**
 * Gives `submit(item)`, whose callers share one transaction and one sync to disk.
 * `write(trx, items)` gets them in order of arrival and returns `{results, events}`:
 * a result or a Refusal for each, and what `app.emitToUsers` sends after the commit.
 */
export function groupCommits(app, write) {
  const waiting = [];
  let draining = null;

  async function commit(group) {
    let began = false;
    let outcome;
    try {
      outcome = await app.db.transaction().execute((trx) => {
        began = true;
        return write(
          trx,
          group.map((entry) => entry.item),
        );
      });
    } catch (error) {
      if (!began || group.length === 1)
        return group.forEach((entry) => entry.reject(error));
      // Halving finds the item at fault, and lets the others through in order.
      await commit(group.slice(0, group.length >> 1));
      return commit(group.slice(group.length >> 1));
    }
    app.emitToUsers(outcome.events);
    group.forEach(({ resolve, reject }, at) => {
      const result = outcome.results?.[at];
      if (result instanceof Refusal) reject(result);
      else resolve(result);
    });
  }

  async function drain() {
    while (waiting.length > 0) {
      await nextTurn();
      await commit(waiting.splice(0, MAX_GROUP));
    }
    draining = null;
  }

  app.addHook("onClose", async () => draining);

  return (item) =>
    new Promise((resolve, reject) => {
      if (waiting.length >= MAX_WAITING) throw new Refusal("server_error");
      waiting.push({ item, resolve, reject });
      draining ??= drain();
    });
}
