import { PHOTO } from "@lost-pet-map/core";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import PhotoError from "./PhotoError";

export async function resizeToJpeg({ uri, width, height, file }, compress) {
  // The picker gives no size to a file that this browser cannot decode.
  if (!width && /^ftyp(hei|hev|mif)/.test(await file.slice(4, 12).text()))
    throw new PhotoError("heic_photo");

  const scale = Math.min(1, PHOTO.longEdge / Math.max(width, height));
  const fit = (edge) => Math.max(1, Math.round(edge * scale));
  const size = { width: fit(width), height: fit(height) };
  const image = await ImageManipulator.manipulate(uri)
    .resize(size)
    // JPEG would turn a transparent ground black.
    .extent({ ...size, backgroundColor: "white" })
    .renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress });
  [uri, image.uri].forEach(URL.revokeObjectURL);
  return jpeg.uri;
}
