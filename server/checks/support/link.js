import { once } from "node:events";
import net from "node:net";

/**
 * A loopback relay in front of the server at `address`, which `url` replaces. After `cut()`
 * it resets each connection, after `freeze()` it drops every byte, and `mend()` ends both.
 */
export async function startLink(address) {
  const target = new URL(address);
  const sockets = new Set();
  let state = "up";

  const relay = net.createServer((near) => {
    if (state === "cut") return near.resetAndDestroy();
    const far = net.connect(target.port || 5432, target.hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from.setNoDelay());
      from.on("data", (bytes) => state === "up" && to.write(bytes));
      from.on("error", () => {});
      from.on("close", () => {
        sockets.delete(from);
        to.end();
      });
    }
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");

  function cut() {
    state = "cut";
    for (const socket of sockets) socket.destroy();
  }
  const url = new URL(address);
  url.host = `127.0.0.1:${relay.address().port}`;
  return {
    url: url.href,
    cut,
    freeze: () => (state = "frozen"),
    mend: () => (state = "up"),
    close() {
      cut();
      relay.close();
    },
  };
}
