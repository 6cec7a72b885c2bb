export const MEDIA_PATH = "/media";

export const photoUrl = (id) => `${MEDIA_PATH}/${id}`;
export const thumbnailUrl = (url) => `${url}?size=thumb`;

/** The id in a photo's URL. Any other text gives an id that no photo has. */
export const photoIdOf = (url) =>
  url.startsWith(photoUrl("")) ? url.slice(photoUrl("").length) : "";
