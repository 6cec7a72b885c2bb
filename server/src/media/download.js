import { field, HOUR, idParams, SECOND } from "@lost-pet-map/core";
import { Refusal } from "../plugins/errors.js";
import { bearerToken } from "../plugins/http.js";
import { fileNames } from "./store.js";
import { photoUrl } from "./urls.js";

// How long a cache may go on showing the photo of a post that was taken down.
const MAX_AGE = `max-age=${HOUR / SECOND}`;

const findPhoto = (db, id) =>
  db
    .selectFrom("photos")
    .leftJoin("posts", "posts.id", "usedIn")
    .leftJoin("conversations", "conversations.id", "usedIn")
    .select(["uploaderId", "usedAs", "visibility", "posterId", "requesterId"])
    .where("photos.id", "=", id)
    .executeTakeFirst();

const isPublic = ({ usedAs, visibility }) =>
  usedAs === "avatar" || visibility === "visible";

const maySee = (user, { uploaderId, posterId, requesterId, usedAs }) =>
  [uploaderId, posterId, requesterId].includes(user.id) ||
  (usedAs === "post" && user.role === "moderator");

export function downloadRoute(app, store) {
  app.get(
    photoUrl(":id"),
    {
      config: { access: "public" },
      schema: {
        summary:
          "A photo or its thumbnail. One that is not public needs a token",
        params: idParams,
        querystring: field.object({ size: field.oneOf(["full", "thumb"]) }, []),
      },
    },
    async (request, reply) => {
      const { id } = request.params;
      // A refusal is not kept: the post may be published or restored a moment later.
      reply.header("cache-control", "private, no-store");
      const photo = await findPhoto(app.db, id);
      if (!photo) throw new Refusal("not_found");
      if (!isPublic(photo)) {
        const { user } = await app.signIns.identify(bearerToken(request));
        if (!maySee(user, photo)) throw new Refusal("not_found");
        reply.header("vary", "authorization");
      }

      const name = fileNames(id)[request.query.size ?? "full"];
      const etag = `"${name}"`;
      const unchanged = request.headers["if-none-match"] === etag;
      const bytes = unchanged ? undefined : await store.get(name);
      if (bytes === null) throw new Refusal("not_found");
      const audience = isPublic(photo) ? "public" : "private";
      return reply
        .code(unchanged ? 304 : 200)
        .type("image/jpeg")
        .headers({ etag, "cache-control": `${audience}, ${MAX_AGE}` })
        .send(bytes);
    },
  );
}
