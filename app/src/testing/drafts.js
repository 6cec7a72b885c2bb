import { randomId } from "~/lib/randomId";
import { pickPhotos } from "~/photos";
import { saveDraft } from "~/stores/drafts";

/** Stores a finished draft of a lost dog, and gives its id. Needs `photoDevice`. */
export async function storeDraft({ photos = 1, step = 3, ...values } = {}) {
  const id = randomId();
  await saveDraft({
    id,
    step,
    values: {
      category: "lost",
      species: "dog",
      breed: "",
      sex: "unknown",
      size: "small",
      color: "",
      traits: [],
      typedTrait: "",
      description: "Slipped her lead by the park gate.",
      eventDate: "2024-01-05",
      lat: -23.5505,
      lng: -46.6333,
      photoUrls: await pickPhotos("gallery", { limit: photos }),
      ...values,
    },
  });
  return id;
}
