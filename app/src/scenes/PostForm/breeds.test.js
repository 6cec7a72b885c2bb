import { postFields } from "@lost-pet-map/core";
import { BREEDS } from "./breedNames";
import { suggestBreeds } from "./breeds";

test.each([
  ["SRD", "dog", "en", "Mixed/unknown"],
  ["vira-lata", "dog", "pt", "Sem raça definida (SRD)"],
  [" Vira Lata ", "cat", "en", "Mixed/unknown"],
  ["", "other", "en", "Mixed/unknown"],
  ["pastor alemao", "dog", "pt", "Pastor Alemão"],
  ["shepherd ger", "dog", "pt", "Pastor Alemão"],
  ["SIAMÊS", "cat", "en", "Siamese"],
  ["shitzu", "dog", "pt", "Shih Tzu"],
])(
  "%j, for a %s in %s, suggests %s first",
  (typed, species, language, first) => {
    expect(suggestBreeds(typed, species, language)[0]).toBe(first);
  },
);

test("another species' breed, or one already chosen, suggests nothing", () => {
  expect(suggestBreeds("poodle", "cat", "en")).toEqual([]);
  expect(suggestBreeds("Poodle", "dog", "en")).toEqual([]);
});

test("every name fits the field", () => {
  const names = Object.values(BREEDS).join(";").split(/[;|]/);
  const misfits = names.filter(
    (name) => !name.trim() || name.length > postFields.breed.maxLength,
  );
  expect(misfits).toEqual([]);
});
