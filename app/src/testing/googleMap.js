import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import { View } from "react-native";

// Stands in for react-native-maps: `jest.mock("react-native-maps", () => require("~/testing/googleMap"))`.

/** Hears each camera that the map is told to move to. */
export const cameraMoves = jest.fn();

export default function MapView({ ref, onMapReady, ...props }) {
  useImperativeHandle(ref, () => ({
    setCamera: cameraMoves,
    animateCamera: cameraMoves,
  }));
  const announceReady = useEffectEvent(onMapReady);
  useEffect(() => announceReady(), []);
  return <View {...props} />;
}

export const PROVIDER_GOOGLE = "google";
export const Marker = "Marker";
export const Circle = "Circle";
