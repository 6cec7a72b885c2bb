import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { startServer } from "../../src/testing/server.js";

/**
 * Gives the `server` from `start()`, and all that it registered: `schemas` maps each
 * "METHOD /route" and each "EMIT socket:event" to its schema.
 */
export async function watchStart(start) {
  const schemas = new Map();
  function watch({ fastify }) {
    fastify.addHook("onRoute", ({ method, url, schema = {} }) => {
      if (!["HEAD", "OPTIONS"].includes(method))
        schemas.set(`${method} ${url}`, schema);
    });
    fastify.addHook("onReady", async () => {
      for (const [name, { schema }] of fastify.socketEvents)
        schemas.set(`EMIT ${name}`, { body: schema });
    });
  }
  subscribe("fastify.initialization", watch);
  const server = await start().finally(() =>
    unsubscribe("fastify.initialization", watch),
  );
  return { server, schemas };
}

export const startWatchedServer = (t, env) =>
  watchStart(() => startServer(t, env));
