import { allows, CATEGORIES, SECOND, SPECIES } from "@lost-pet-map/core";
import { create } from "zustand";
import { api } from "~/network/api";
import { onSocketEvent, resync, signalServer } from "~/network/socket";
import { bindToAccount, followAccount } from "~/storage/account";
import { ACCOUNT_KEYS } from "~/storage/keys";

const REFETCH_GAP_MS = SECOND;

export const useNearby = create(() => ({
  // The last answer, `{search, posts, truncated, at}`, which may be wider than what is shown.
  answer: null,
  // Whether it came in this run of the app, with no later request open or failed.
  current: false,
  // The code of the last request's failure.
  failure: null,
}));
bindToAccount(useNearby, { key: ACCOUNT_KEYS.nearby, fields: ["answer"] });

let wanted = null;
let request = null;
let lastAskedAt = -Infinity;
let outdated = false;
let refetchTimer = null;

const lets = (wide, narrow, all) =>
  all.every((value) => allows(wide, value) || !allows(narrow, value));

const contains = (wide, narrow) =>
  wide.lat === narrow.lat &&
  wide.lng === narrow.lng &&
  wide.radiusKm >= narrow.radiusKm &&
  lets(wide.category, narrow.category, CATEGORIES) &&
  lets(wide.species, narrow.species, SPECIES);

/** How far from its centre an answer is known to miss nothing, if the cap cut it. */
export const reachKm = (answer) =>
  answer?.truncated ? answer.posts.at(-1).distanceKm : Infinity;

/** Whether an answer holds all that the server would give for `search`. */
export const settles = (answer, search) =>
  Boolean(answer) &&
  contains(answer.search, search) &&
  (search.radiusKm < reachKm(answer) || contains(search, answer.search));

async function ask(search) {
  const { lat, lng, radiusKm, category, species } = search;
  const own = (request = { search });
  lastAskedAt = performance.now();
  outdated = false;
  useNearby.setState({ current: false });
  signalServer("area:watch", { lat, lng, radiusKm });

  const outcome = await api
    .get("/posts", {
      ...search,
      category: category.join(),
      species: species.join(),
    })
    .then(
      (body) => ({
        answer: { ...body, search, at: Date.now() },
        current: true,
        failure: null,
      }),
      (error) => ({ failure: error.code }),
    );
  if (request !== own) return;
  request = null;
  useNearby.setState(outcome);
  if (outdated) refetchSoon();
  // The filters may have narrowed meanwhile, and the answer turned out to be capped.
  if (outcome.current) await loadNearby(wanted);
}

/** Makes `search` the one that is kept up to date. It asks only for what is not known. */
export async function loadNearby(search) {
  wanted = search;
  const { answer, current } = useNearby.getState();
  const known = request
    ? contains(request.search, search)
    : current && settles(answer, search);
  if (!known) await refetchNearby();
}

/** Asks again now. An answer wider than the filters stays wide, so that undoing them is instant. */
export async function refetchNearby() {
  if (!wanted) return;
  const { answer } = useNearby.getState();
  await ask(settles(answer, wanted) ? answer.search : wanted);
}

/** Asks again, at most once a second, and never over an open request, which a slow link would starve. */
export function refetchSoon() {
  outdated = true;
  if (request || refetchTimer || !wanted) return;
  const waitMs = lastAskedAt + REFETCH_GAP_MS - performance.now();
  if (waitMs <= 0) return void refetchNearby();
  refetchTimer = setTimeout(() => {
    refetchTimer = null;
    if (outdated) refetchSoon();
  }, waitMs);
}

/** Shows a post that the server has just taken, ahead of the next answer. */
export function addPin(post) {
  const { answer } = useNearby.getState();
  const {
    id,
    category,
    species,
    breed,
    status,
    lat,
    lng,
    thumbnailUrl,
    createdAt,
  } = post;
  const pin = {
    id,
    category,
    species,
    breed,
    status,
    lat,
    lng,
    thumbnailUrl,
    createdAt,
  };
  if (answer && !answer.posts.some((other) => other.id === id))
    useNearby.setState({
      answer: { ...answer, posts: [pin, ...answer.posts] },
    });
  refetchSoon();
}

onSocketEvent("post:changed", refetchSoon);
resync.on(refetchNearby);

followAccount({
  close() {
    clearTimeout(refetchTimer);
    wanted = request = refetchTimer = null;
  },
});
