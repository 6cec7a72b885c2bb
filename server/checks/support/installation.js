import { spawnServer } from "../../src/testing/process.js";
import { createScratchStorage } from "../../src/testing/server.js";
import { freePorts } from "../../src/testing/services.js";
import { startLoad } from "./load.js";

export const needsPostgres = {
  skip: !process.env.TEST_DATABASE_URL && "needs TEST_DATABASE_URL",
};

/**
 * Server processes on one scratch storage, all started at the same moment and gone
 * when `t` ends. `settings(env)` gives a list with each one's changes to the environment.
 */
export async function startInstallation(t, settings = () => [{}], postgresUrl) {
  const storage = await createScratchStorage(postgresUrl);
  const env = {
    ...storage.env,
    S3_URL: process.env.TEST_S3_URL,
    LOG_LEVEL: "silent",
  };
  const cleanups = [storage.remove];
  const atEnd = (cleanup) => cleanups.unshift(cleanup);
  t.after(async () => {
    for (const cleanup of cleanups) await cleanup();
  });

  const changes = await settings(env, atEnd);
  const ports = await freePorts(changes.length);
  const servers = await Promise.all(
    ports.map(async (PORT, at) => {
      const server = {
        start: async () =>
          Object.assign(
            server,
            await spawnServer({ ...env, PORT, ...changes[at] }),
          ),
      };
      atEnd(() => server.stop?.("SIGKILL"));
      return server.start();
    }),
  );
  return {
    servers,
    env,
    addLoad() {
      const load = startLoad(servers.map(({ origin }) => origin));
      atEnd(load.stop);
      return load;
    },
  };
}
