import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import LocalPhoto from "~/components/LocalPhoto";
import Photo from "~/components/Photo";
import { resync } from "~/network/socket";

/** Tries again after each reconnect, until the photo has loaded. */
function PatientPhoto(props) {
  const [attempt, setAttempt] = useState(0);
  const [isLoaded, setLoaded] = useState(false);
  useEffect(
    () =>
      isLoaded ? undefined : resync.on(() => setAttempt((last) => last + 1)),
    [isLoaded],
  );
  return (
    <Photo key={attempt} isPrivate onLoad={() => setLoaded(true)} {...props} />
  );
}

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
    <PatientPhoto key={url} url={url} style={styles.layer} {...props} />
  ));
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, backgroundColor: "transparent" },
});
