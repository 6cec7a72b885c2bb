import assert from "node:assert/strict";
import { EventEmitter, once } from "node:events";
import { test } from "node:test";
import { HOUR, MINUTE, SECOND } from "@lost-pet-map/core";
import { startServer } from "../testing/server.js";

function record({ app }, work = () => {}) {
  const runs = [];
  app.jobs.define("test", async (payload) => {
    runs.push(payload);
    await work(payload);
  });
  return runs;
}

const add = ({ app }, payload, options) =>
  app.jobs.add(app.db, "test", payload, options);

async function runAfter(server, ms) {
  server.advance(ms);
  await server.app.jobs.runDue();
}

test("a job runs once, at its time, after a restart, and only if its transaction commits", async (t) => {
  const server = await startServer(t);
  const later = { id: "same", runAt: server.now() + MINUTE };
  await add(server, "kept", later);
  await add(server, "repeated", later);
  await assert.rejects(
    server.app.db.transaction().execute(async (trx) => {
      await server.app.jobs.add(trx, "test", "rolled back");
      throw new Error("undo");
    }),
    /undo/,
  );

  await server.restart();
  const runs = record(server);
  await runAfter(server, MINUTE - 1);
  assert.deepEqual(runs, []);
  await Promise.all([runAfter(server, 1), runAfter(server, 0)]);
  await runAfter(server, HOUR);
  assert.deepEqual(runs, ["kept"]);
});

test("a job that fails is tried again, later each time", async (t) => {
  const server = await startServer(t);
  const runs = record(server, () => assert.ok(runs.length > 2));
  await add(server, "flaky");
  const counts = [];
  for (const ms of [0, 5 * SECOND, 5 * SECOND, 5 * SECOND, HOUR]) {
    await runAfter(server, ms);
    counts.push(runs.length);
  }
  assert.deepEqual(counts, [1, 2, 2, 3, 3]);
});

test("a slow job holds up no other, and a shutdown waits for it", async (t) => {
  const server = await startServer(t);
  const signals = new EventEmitter();
  record(server, async (name) => {
    signals.emit(name);
    if (name === "slow") await once(signals, "release");
  });
  for (const name of ["slow", "quick"])
    await Promise.all([once(signals, name), add(server, name)]);

  const restarted = server.restart();
  signals.emit("release");
  await restarted;
  const runs = record(server);
  await runAfter(server, HOUR);
  assert.deepEqual(runs, []);
});

test("a job whose server died is taken over when its lease ends", async (t) => {
  const server = await startServer(t);
  const signals = new EventEmitter();
  const runs = record(server, async () => {
    signals.emit("started");
    if (runs.length === 1) await once(signals, "release");
  });
  await Promise.all([once(signals, "started"), add(server, "stuck")]);

  await Promise.all([once(signals, "started"), server.advance(2 * MINUTE)]);
  signals.emit("release");
  await runAfter(server, 0);
  assert.deepEqual(runs, ["stuck", "stuck"]);
});

test("running one kind waits for its jobs that the poll had already claimed", async (t) => {
  const server = await startServer(t);
  const signals = new EventEmitter();
  const order = [];
  record(server, async () => {
    signals.emit("started");
    await once(signals, "release");
    order.push("job");
  });
  await Promise.all([once(signals, "started"), add(server, "claimed")]);

  const waited = server.app.jobs.runKind("test").then(() => order.push("wait"));
  await server.signIn();
  signals.emit("release");
  await waited;
  assert.deepEqual(order, ["job", "wait"]);
});
