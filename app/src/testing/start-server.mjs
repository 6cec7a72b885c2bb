import { spawnServer } from "../../../server/src/testing/process.js";
import { createScratchStorage } from "../../../server/src/testing/server.js";

/** One real server for all of Jest's tests. Each test signs in as a new member. */
export default async function startServer() {
  const storage = await createScratchStorage();
  const server = await spawnServer(storage.env);
  process.env.EXPO_PUBLIC_API_URL = server.origin;
  globalThis.stopTestServer = () => server.stop().then(storage.remove);
}
