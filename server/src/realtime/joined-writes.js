/**
 * Sends all that one tick has for a socket in one system call, where Engine.IO would make one
 * for each packet: a message with its acknowledgement, or with its notification. Neither
 * Engine.IO nor ws has an option for this, so it uses their private `flush` and `_socket`.
 */
export function joinWrites(client) {
  const flush = client.flush.bind(client);
  let isDue = false;

  function flushTogether() {
    isDue = false;
    const tcp = client.transport.socket?._socket;
    tcp?.cork();
    flush();
    tcp?.uncork();
  }

  client.flush = () => {
    if (isDue || client.writeBuffer.length === 0) return;
    isDue = true;
    process.nextTick(flushTogether);
  };
}
