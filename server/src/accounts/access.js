import { Refusal } from "../plugins/errors.js";
import { bearerToken } from "../plugins/http.js";
import { createSignIns } from "./sign-ins.js";

/**
 * Guards every route by its `config.access`: "public", "member" (the default),
 * "named" (has a display name) or "moderator". Sets `request.user` to the user's row.
 */
export async function requireSignIn(app) {
  app.decorate("signIns", await createSignIns(app));
  app.decorateRequest("user", null);
  app.decorateRequest("sessionId", null);

  app.addHook("onRequest", async (request, reply) => {
    const { access } = request.routeOptions.config;
    if (access === "public" || request.is404) return;

    const { user, sessionId } = await app.signIns.identify(
      bearerToken(request),
    );
    if (access === "named" && !user.displayName)
      throw new Refusal("display_name_required");
    if (access === "moderator" && user.role !== "moderator")
      throw new Refusal("not_moderator");
    request.user = user;
    request.sessionId = sessionId;
    reply.header("cache-control", "private, no-store");
  });
}
