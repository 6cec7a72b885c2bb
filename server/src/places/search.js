import { distanceKm } from "@lost-pet-map/core";
import { gazetteer } from "./gazetteer.js";
import { countryName, qualifiersOf } from "./regions.js";
import { wordsOf } from "./spelling.js";

const MAX_RESULTS = 8;
const MAX_WORDS = 24;
const MAX_WORDS_IN_NAME = 8;
const NEAR_KM = 100;
const ASSUMED_POPULATION = 2000;
const LARGE_CITY = 100_000;

// Streets are often named after towns, so the word after one of these is no town.
const STREET_WORDS = new Set(
  "rua r avenida av alameda al travessa tv praca largo estrada rodovia calle".split(
    " ",
  ),
);

// Added to the logarithm of the population: one point is worth a place ten times larger.
const POINTS = {
  exact: 1,
  alias: -1,
  near: 1.5,
  qualified: 3,
  exactAndNear: 10,
};

// "S. Paulo". Alone or at the end, an "s" may be the start of any word.
const SHORT_SAO = /(?<=^|[\s,])s[.\s]+(?=\p{L})/giu;

const isNumber = (word) => /\d/.test(word);
const isNear = (place, from) => from && distanceKm(from, place) <= NEAR_KM;

/** Whether `words` all name the place's city, state or country. The last may be unfinished. */
function qualifies(words, keys, { unfinished }) {
  if (words.length === 0) return true;
  if (unfinished && keys.some((key) => key.startsWith(words.join(""))))
    return true;
  return words.some(
    (_, last) =>
      keys.includes(words.slice(0, last + 1).join("")) &&
      qualifies(words.slice(last + 1), keys, { unfinished }),
  );
}

/** The places that a run of words from the first on names exactly, each with the words `after` it. */
const leadingNames = (words) =>
  words.slice(0, MAX_WORDS_IN_NAME).flatMap((_, last) =>
    gazetteer()
      .named(words.slice(0, last + 1).join(""))
      .map((place) => ({
        place,
        exact: true,
        after: words.slice(last + 1).filter((word) => !isNumber(word)),
      })),
  );

/** The places that account for every word: a name, then perhaps where it is. */
const wholeMatches = (words) =>
  leadingNames(words).flatMap((match) => {
    if (match.after.length === 0) return match;
    const keys = qualifiersOf(match.place);
    if (qualifies(match.after, keys, { unfinished: false }))
      return { ...match, qualified: true };
    return qualifies(match.after, keys, { unfinished: true }) ? match : [];
  });

// With nothing to set it off, a street's last word would pass for some village abroad.
const isLikelyMeant = ({ place, qualified }, from) =>
  qualified || place.population >= LARGE_CITY || isNear(place, from);

/** The city at the end of a street address, or else at its start. */
function cityInAddress(parts, from) {
  const words = parts.flat();
  let count = 0;
  const partStarts = parts.map((part) => (count += part.length));
  const later = [...words.keys()].slice(1);
  const likelier = later.filter(
    (at) => partStarts.includes(at) || isNumber(words[at - 1]),
  );
  const possible = later.filter((at) => !STREET_WORDS.has(words[at - 1]));
  for (const at of new Set([...likelier, ...possible])) {
    const matches = wholeMatches(words.slice(at)).filter(
      (match) => likelier.includes(at) || isLikelyMeant(match, from),
    );
    if (matches.length > 0) return matches;
  }
  return wholeMatches(parts[0]);
}

/** Where a large city bears the name itself, places that only go by it elsewhere are noise. */
function withoutOutshoneAliases(matches) {
  const isTaken = matches.some(
    ({ place, exact }) =>
      exact && !place.isAlias && place.population >= LARGE_CITY,
  );
  return isTaken ? matches.filter(({ place }) => !place.isAlias) : matches;
}

function score({ place, exact, qualified }, from) {
  const near = isNear(place, from);
  const earned = {
    exact,
    qualified,
    near,
    alias: place.isAlias,
    exactAndNear: exact && near && !place.isAlias,
  };
  return Object.keys(POINTS).reduce(
    (sum, reason) => sum + (earned[reason] ? POINTS[reason] : 0),
    Math.log10(place.population || ASSUMED_POPULATION),
  );
}

function present({ name, city, state, country, lat, lng }, language) {
  const parts = [name, city, state, countryName(country, language)];
  const label = [...new Set(parts.filter(Boolean))].join(", ");
  return { name, label, lat, lng };
}

/** The places that `query` may mean, best first, for someone at the optional point `from`. */
export function searchPlaces(query, { from, language = "en" } = {}) {
  const parts = query
    .replace(SHORT_SAO, "São ")
    .split(/[,;/\n]|\s[-–]\s/)
    .map(wordsOf)
    .filter((part) => part.length > 0);
  const words = parts.flat();
  if (words.length === 0 || words.length > MAX_WORDS) return [];

  const begun = gazetteer()
    .startingWith(words.join(""), from)
    .map((place) => ({ place }));
  let matches = [
    ...wholeMatches(words),
    ...begun.filter(({ place }) => !place.isAlias),
  ];
  // Aliases run to old and ceremonial names, so half of one counts only as a last resort.
  if (matches.length === 0) matches = begun;
  const cityOnly = matches.length === 0;
  if (cityOnly) matches = cityInAddress(parts, from);

  const ranked = withoutOutshoneAliases(matches)
    .map((match) => ({ place: match.place, score: score(match, from) }))
    .sort((a, b) => b.score - a.score);
  // Two results with one label could not be told apart.
  const byLabel = new Map();
  for (const { place } of ranked) {
    const result = {
      ...present(place, language),
      ...(cityOnly && { cityOnly }),
    };
    if (!byLabel.has(result.label)) byLabel.set(result.label, result);
    if (byLabel.size === MAX_RESULTS) break;
  }
  return [...byLabel.values()];
}
