import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { startServer } from "../../src/testing/server.js";

/**
 * Starts a server, and gives with it all that it registered: `schemas` maps each
 * "METHOD /route" and each "EMIT socket:event" to its schema.
 */
export async function startWatchedServer(t, env) {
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
  const server = await startServer(t, env).finally(() =>
    unsubscribe("fastify.initialization", watch),
  );
  return { server, schemas };
}
