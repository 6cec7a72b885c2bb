import { once } from "node:events";
import net from "node:net";

/** Sends a request's head alone. `closed` gives all that the server answered. */
export async function beginRequest({ origin, token }, call, headers = {}) {
  const socket = net.connect(new URL(origin).port, "127.0.0.1");
  await once(socket, "connect");
  let answer = "";
  socket.on("data", (bytes) => (answer += bytes)).on("error", () => {});
  const lines = Object.entries({
    host: "localhost",
    authorization: `Bearer ${token}`,
    ...headers,
  }).map(([name, value]) => `${name}: ${value}\r\n`);
  socket.write(`${call} HTTP/1.1\r\n${lines.join("")}\r\n`);
  return {
    socket,
    answer: () => answer,
    closed: new Promise((resolve) => socket.on("close", () => resolve(answer))),
  };
}
