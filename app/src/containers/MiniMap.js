import { useEffect, useMemo } from "react";
import { StyleSheet } from "react-native";
import { RADIUS } from "~/theme";
import MapCanvas, { useCamera } from "./MapCanvas";
import { ZOOM } from "./MapCanvas/camera";
import { pinSprite } from "./MapCanvas/sprites";

/** Where a post is, as a still picture. */
export default function MiniMap({ post, style }) {
  const { lat, lng } = post;
  const camera = useCamera({ lat, lng, zoom: ZOOM.spot - 1 });
  const { moveTo } = camera;
  const sprite = pinSprite(post);
  const markers = useMemo(
    () => [{ id: "post", lat, lng, sprite }],
    [lat, lng, sprite],
  );
  useEffect(() => moveTo({ lat, lng, instant: true }), [lat, lng, moveTo]);

  return (
    <MapCanvas
      still
      testID="mini-map"
      camera={camera}
      markers={markers}
      style={[styles.map, style]}
    />
  );
}

const styles = StyleSheet.create({
  map: {
    flexGrow: 0,
    flexShrink: 0,
    flexBasis: "auto",
    height: 170,
    borderRadius: RADIUS,
  },
});
