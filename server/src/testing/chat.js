import { randomUUID } from "node:crypto";
import { publishPost } from "./posts.js";
import { connectSocket, startServer } from "./server.js";

/** The member with an open socket, whose events `heard(name)` lists. */
export async function goOnline(member) {
  const events = [];
  const socket = await connectSocket(member, (name, payload) =>
    events.push({ name, payload }),
  );
  const emit = (name, payload) =>
    socket.timeout(15_000).emitWithAck(name, payload);
  return {
    ...member,
    socket,
    emit,
    send: (channelId, text, extras) =>
      emit("message:send", {
        channelId,
        text,
        clientId: randomUUID(),
        ...extras,
      }),
    async heard(name) {
      // An answer comes after all that the server sent before it, so silence can be asserted.
      await emit("channel:typing", { channelId: "none" });
      return events
        .filter((event) => event.name === name)
        .map((event) => event.payload);
    },
  };
}

export const openChat = async (member, post) =>
  (await member.post("/conversations", { postId: post.id })).body.id;

export const chatsOf = async (member) =>
  (await member.get("/conversations")).body.conversations;

/** A server on which a finder has opened a conversation about an owner's post. Both are online. */
export async function startChat(t, env) {
  const server = await startServer(t, env);
  const owner = await goOnline(await server.signIn("Owner"));
  const finder = await goOnline(await server.signIn("Finder"));
  const post = await publishPost(owner);
  const channelId = await openChat(finder, post);
  return { server, owner, finder, post, channelId };
}

export const changePost = (server, post, changes) =>
  server.app.db
    .updateTable("posts")
    .set(changes)
    .where("id", "=", post.id)
    .execute();
