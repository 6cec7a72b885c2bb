import axios from "axios";
import { absoluteUrl } from "~/network/address";

export const canShareLinks = () => Boolean(navigator.share);

const share = (content) =>
  navigator.share(content).catch((error) => {
    // Closing the system's sheet is no failure.
    if (error.name !== "AbortError") throw error;
  });

export const shareText = (text) => share({ text });

/** A browser that cannot share a file saves it. */
export async function sharePhoto(url) {
  const { data } = await axios.get(absoluteUrl(url), { responseType: "blob" });
  const files = [new File([data], "pet.jpg", { type: "image/jpeg" })];
  if (navigator.canShare?.({ files })) return share({ files });
  const href = URL.createObjectURL(data);
  Object.assign(document.createElement("a"), {
    href,
    download: "pet.jpg",
  }).click();
  URL.revokeObjectURL(href);
}
