import { StyleSheet } from "react-native";
import LocalPhoto from "~/components/LocalPhoto";
import Photo from "~/components/Photo";

/** Fills its parent with a message's photo: from the device until it is sent, then from the server. */
export default function MessagePhoto({
  row: { photoRef, imageUrl },
  ...props
}) {
  if (photoRef)
    return (
      <LocalPhoto
        key={photoRef}
        photoRef={photoRef}
        style={styles.layer}
        {...props}
      />
    );
  // On a weak signal the small one comes long before the other, which then covers it.
  return [`${imageUrl}?size=thumb`, imageUrl].map((url) => (
    <Photo key={url} isPrivate url={url} style={styles.layer} {...props} />
  ));
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, backgroundColor: "transparent" },
});
