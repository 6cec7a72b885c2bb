import L from "leaflet";

/** Words on the ground, under the pins. */
export function groundLabel(position, text, className) {
  const html = document.createElement("span");
  html.textContent = text;
  html.setAttribute("aria-hidden", "true");
  return L.marker(position, {
    icon: L.divIcon({
      html,
      className: `pet-map-label ${className}`,
      iconSize: [0, 0],
    }),
    pane: "shadowPane",
    interactive: false,
    keyboard: false,
  });
}
