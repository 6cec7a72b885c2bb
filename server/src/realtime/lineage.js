import { newId } from "../database/index.js";

/**
 * A backup leaves the database's lineage out, so a restored one gets a new one. From that an
 * app learns that its copies may be ahead of the server, and `seq`s that it holds may come again.
 */
export async function announceLineage({ db }, io) {
  // Of several servers that start together, the first one's stands.
  await db
    .insertInto("lineage")
    .values({ slot: 1, id: newId() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { id } = await db.selectFrom("lineage").select("id").executeTakeFirst();

  io.on("connection", (socket) => {
    const { lineage } = socket.handshake.auth;
    if (lineage !== undefined && lineage !== id) socket.emit("lineage", { id });
  });
}
