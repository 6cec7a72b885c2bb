export const MAPS_KEY = process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY;

const paint = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

/** Google's style rules for a theme. Its own pins for shops would compete with ours. */
export const googleStyle = ({ dark, map }) => [
  {
    featureType: "poi",
    elementType: "labels.icon",
    stylers: [{ visibility: "off" }],
  },
  ...(dark
    ? [
        paint("all", "geometry", map.land),
        paint("all", "labels.text.fill", map.label),
        paint("all", "labels.text.stroke", map.land),
        paint("road", "geometry", map.line),
        paint("water", "geometry", map.water),
      ]
    : []),
];
