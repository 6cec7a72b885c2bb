import { StyleSheet } from "react-native";
import LocalPhoto from "../LocalPhoto";
import Photo from "../Photo";
import { VIEWED } from "../PhotoViewer";

/** A photo shown whole: a crop may cut the very mark that tells a pet apart. */
export default function Slide({ photo, isPrivate, label, isEnlarged }) {
  const whole = {
    contentFit: "contain",
    style: styles.whole,
    ...(isEnlarged && VIEWED),
  };
  if (!photo.startsWith("/"))
    return <LocalPhoto photoRef={photo} label={label} {...whole} />;
  const thumbnail = { url: `${photo}?size=thumb`, isPrivate };
  return (
    <>
      {/* The thumbnail fills the margins, and stands in while a weak signal brings the photo. */}
      {!isEnlarged && (
        <Photo {...thumbnail} blurRadius={16} style={styles.margins} />
      )}
      <Photo {...thumbnail} {...whole} />
      <Photo url={photo} isPrivate={isPrivate} label={label} {...whole} />
    </>
  );
}

const styles = StyleSheet.create({
  // Wider than the frame, which cuts off the blur's faded rim.
  margins: { position: "absolute", inset: -32, backgroundColor: "transparent" },
  whole: { position: "absolute", inset: 0, backgroundColor: "transparent" },
});
