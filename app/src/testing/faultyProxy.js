import { once } from "node:events";
import net from "node:net";

/** Whether these bytes from the server hold a Socket.IO acknowledgement of a message. */
export const holdsMessageAck = (bytes) =>
  /43\d+\[{"ok":true,"message"/.test(bytes.toString("latin1"));

/**
 * A relay on this machine to the test server at `proxy.target`. `proxy.judge(bytes)` hears
 * what either side sends, and may answer "drop" to lose it, "cut" to lose its connection too,
 * or "mute": that connection then carries nothing, and still looks open. `muteAll()` does so to all.
 */
export async function startFaultyProxy(target) {
  const links = new Set();
  const listener = net.createServer({ noDelay: true }, (app) => {
    const server = net.connect({
      host: "127.0.0.1",
      port: new URL(proxy.target).port,
      noDelay: true,
    });
    const link = {
      isMuted: false,
      cut: () => [app, server].forEach((end) => end.destroy()),
    };
    links.add(link);
    app.on("close", () => links.delete(link));
    for (const [source, sink] of [
      [app, server],
      [server, app],
    ]) {
      source.on("error", link.cut);
      source.on("close", () => sink.end());
      source.on("data", (bytes) => {
        const verdict = link.isMuted ? "drop" : proxy.judge(bytes);
        link.isMuted ||= verdict === "mute";
        if (verdict === "cut") link.cut();
        else if (verdict === "drop" || link.isMuted) proxy.dropped += 1;
        else sink.write(bytes);
      });
    }
  });
  await once(listener.listen(0, "127.0.0.1"), "listening");

  const proxy = {
    origin: `http://127.0.0.1:${listener.address().port}`,
    target,
    dropped: 0,
    judge: () => {},
    cutAll: () => links.forEach((link) => link.cut()),
    muteAll: () => links.forEach((link) => (link.isMuted = true)),
    stop() {
      listener.close();
      proxy.cutAll();
    },
  };
  return proxy;
}
