import axios from "axios";
import { api } from "~/network/api";
import ServerError from "~/network/ServerError";
import { flushOutbox } from "~/outbox";
import { jpeg, postBody } from "../../../server/src/testing/posts";

async function uploadAs({ http }) {
  const form = axios.toFormData({});
  form.append("file", await jpeg(), {
    filename: "a.jpg",
    contentType: "image/jpeg",
  });
  return (await http.post("/media", form)).data.url;
}

/** Publishes a lost dog as a member from `createMember`, behind the app's back. */
export async function publishAs(member, fields, { photos = 1 } = {}) {
  const photoUrls = await Promise.all(
    Array.from({ length: photos }, () => uploadAs(member)),
  );
  const body = await postBody(member, { photoUrls, ...fields });
  return (await member.http.post("/posts", body)).data;
}

/** Makes the app's POSTs fail as they do without a signal, until the returned function is called. */
export function dropWrites() {
  const spy = jest
    .spyOn(api, "post")
    .mockRejectedValue(new ServerError({ code: "offline" }));
  return () => {
    spy.mockRestore();
    flushOutbox();
  };
}
