import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { absoluteUrl } from "~/network/address";

export const canShareLinks = () => true;

/** The link travels inside the text, since Android's share sheet takes no `url`. */
export const shareText = (message) => Share.share({ message });

/** expo-sharing takes only local files. One name serves all, so the cache does not grow. */
export async function sharePhoto(url) {
  const file = await File.downloadFileAsync(
    absoluteUrl(url),
    new File(Paths.cache, "pet.jpg"),
    { idempotent: true },
  );
  await shareAsync(file.uri, { mimeType: "image/jpeg", UTI: "public.jpeg" });
}
