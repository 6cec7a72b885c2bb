import ImageResizer from "@bam.tech/react-native-image-resizer";
import { PHOTO } from "@lost-pet-map/core";
import { File, Paths } from "expo-file-system";

/**
 * Gives the address of an upright JPEG without metadata. The system decodes the picked file by
 * its bytes, whatever its label says, so a HEIC is converted too.
 */
export async function resizeToJpeg({ uri }, quality) {
  const resized = await ImageResizer.createResizedImage(
    uri,
    PHOTO.longEdge,
    PHOTO.longEdge,
    "JPEG",
    quality * 100,
    0, // Added to the EXIF rotation, which the library applies by itself.
    null,
    false,
    { mode: "contain", onlyScaleDown: true },
  );
  // The picker's full-size copy still says where the photo was taken.
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  return resized.uri;
}
