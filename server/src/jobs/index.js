import { HOUR, MINUTE, SECOND } from "@lost-pet-map/core";
import { newId } from "../database/index.js";

const POLL_MS = SECOND;
// How long a server that died holds the job that it had claimed.
const LEASE_MS = 2 * MINUTE;
const MAX_ATTEMPTS = 60;
const BATCH = 50;

const retryDelay = (attempts) => Math.min(HOUR, 5 * SECOND * 2 ** attempts);

/** While a job with the same `id` waits, adding it again does nothing. */
export const addJob = (trx, kind, payload, { id = newId(), runAt }) =>
  trx
    .insertInto("jobs")
    .values({ id, kind, payload: JSON.stringify(payload), runAt })
    .onConflict((conflict) => conflict.column("id").doNothing())
    .execute();

/**
 * Adds `app.jobs`: work that is stored with the transaction that caused it,
 * survives a restart, and is claimed by one server at a time.
 */
export function addJobQueue(app) {
  const kinds = new Map();
  let timer;
  let passes = Promise.resolve();

  const postpone = (job, changes) =>
    app.db.updateTable("jobs").set(changes).where("id", "=", job.id);

  async function run(job) {
    const { handler, everyMs } = kinds.get(job.kind);
    const claim = await postpone(job, {
      runAt: app.clock() + LEASE_MS,
      attempts: job.attempts + 1,
    })
      .where("runAt", "=", job.runAt)
      .executeTakeFirst();
    if (!claim.numUpdatedRows) return;

    try {
      await handler(JSON.parse(job.payload));
    } catch (err) {
      app.log.error({ err, kind: job.kind }, "a background job failed");
      if (job.attempts < MAX_ATTEMPTS) {
        return postpone(job, {
          runAt: app.clock() + retryDelay(job.attempts),
        }).execute();
      }
    }
    if (everyMs)
      return postpone(job, {
        runAt: app.clock() + everyMs,
        attempts: 0,
      }).execute();
    return app.db.deleteFrom("jobs").where("id", "=", job.id).execute();
  }

  async function drain(names = [...kinds.keys()]) {
    for (;;) {
      const due = await app.db
        .selectFrom("jobs")
        .selectAll()
        .where("runAt", "<=", app.clock())
        .where("kind", "in", names)
        .orderBy("runAt")
        .limit(BATCH)
        .execute();
      if (due.length === 0) return;
      // Side by side, so that a slow mail server holds up nothing else in the batch.
      await Promise.all(due.map(run));
    }
  }

  const reportWaiting = (err) =>
    app.log.error({ err }, "background jobs are waiting");

  const jobs = {
    define(kind, handler) {
      kinds.set(kind, { handler });
    },
    every(kind, everyMs, handler) {
      kinds.set(kind, { handler, everyMs });
      app.addHook("onReady", async () => {
        await jobs.add(
          app.db,
          kind,
          {},
          { id: kind, runAt: app.clock() + everyMs },
        );
      });
    },
    add: (trx, kind, payload, { id, runAt = app.clock() } = {}) =>
      addJob(trx, kind, payload, { id, runAt }),
    /** Runs what is due without waiting for the next poll. It never rejects. */
    runDue() {
      passes = passes.then(() => drain()).catch(reportWaiting);
      return passes;
    },
    /** The same for one kind, without queueing behind the others. */
    runKind: (kind) => drain([kind]).catch(reportWaiting),
  };
  app.decorate("jobs", jobs);

  app.addHook("onListen", async () => {
    timer = setTimeout(
      () => jobs.runDue().then(() => timer?.refresh()),
      POLL_MS,
    );
  });
  app.addHook("onClose", async () => {
    clearTimeout(timer);
    timer = null;
    await passes;
  });
}
