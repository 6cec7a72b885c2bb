import ipaddr from "ipaddr.js";
import { spendQuota } from "../plugins/quotas.js";

// One IPv6 subscriber holds a whole /64, and could otherwise change address for each try.
function networkOf(ip = "") {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.parts?.slice(0, 4).join(":") ?? address.toString();
}

/** A route's `preHandler` that counts the call against its network address. */
export async function limitPerNetwork(request) {
  const { db, settings, signIns, clock } = request.server;
  if (settings.authStandIn) return;
  const network = signIns.fingerprint(networkOf(request.ip));
  await db
    .transaction()
    .execute((trx) => spendQuota(trx, "signInsPerNetwork", network, clock()));
}
