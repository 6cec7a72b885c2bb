import { BREEDS, MIXED } from "./breedNames";

const MAX_SUGGESTIONS = 4;

/** Text as it is compared: no case, accents or punctuation. */
const folded = (text) =>
  text
    .normalize("NFD")
    .replace(/\p{M}/gu, "")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();

function parse(line) {
  const names = line.trim().split("|");
  const [en, pt = en] = names;
  return { en, pt, words: ` ${folded(names.join(" "))}` };
}

const CHOICES = Object.fromEntries(
  Object.entries(BREEDS).map(([species, list]) => [
    species,
    [MIXED, ...list.split(";")].map(parse),
  ]),
);

/** Breeds named in `language` that match what was typed, in either language. */
export function suggestBreeds(typed, species, language) {
  const starts = folded(typed).split(" ");
  const names = CHOICES[species]
    .filter(({ words }) => starts.every((start) => words.includes(` ${start}`)))
    .map((breed) => breed[language]);
  return names.includes(typed) ? [] : names.slice(0, MAX_SUGGESTIONS);
}
