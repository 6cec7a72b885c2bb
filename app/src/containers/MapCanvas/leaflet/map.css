.pet-map {
  position: absolute;
  inset: 0;
  /* Keeps Leaflet's layers under whatever floats over the map. */
  isolation: isolate;
}
.pet-map .leaflet-container {
  height: 100%;
  background: var(--land);
  font-family: var(--regular);
  outline-offset: -2px;
}

.pet-map-grid .leaflet-tile {
  background: radial-gradient(circle, var(--grid) 1px, transparent 1.4px) 0 0 /
    32px 32px;
}
.pet-map-sea {
  fill: var(--water);
  stroke: var(--line);
  stroke-width: 1;
}
.pet-map-fill {
  fill: var(--accent);
  fill-opacity: 0.07;
  stroke: none;
}
.pet-map-ring {
  fill: none;
  stroke: var(--accent);
  stroke-opacity: 0.25;
  stroke-width: 1;
}
.pet-map-edge {
  fill: none;
  stroke: var(--accent);
  stroke-opacity: 0.85;
  stroke-width: 2;
}

.pet-map-label span {
  position: absolute;
  transform: translate(-50%, -50%);
  white-space: nowrap;
  font-size: 11px;
  line-height: 16px;
  color: var(--label);
  text-shadow:
    0 0 2px var(--land),
    0 0 3px var(--land),
    0 0 4px var(--land);
}
/* Under its point, where a pin or the centre that stands there leaves it readable. */
.pet-map-name span {
  top: 16px;
}
.pet-map-major span {
  font-family: var(--strong);
  font-size: 13px;
}
.pet-map-distance span,
.pet-map-radius span {
  padding: 0 6px;
  border-radius: 9px;
  font-family: var(--strong);
  text-shadow: none;
}
.pet-map-distance span {
  font-size: 10px;
  color: var(--accent);
  background: var(--land);
}
.pet-map-radius span {
  padding: 1px 8px;
  color: var(--on-accent);
  background: var(--accent);
}
.pet-map-distance,
.pet-map-radius {
  z-index: 100000 !important;
}

.pet-map-marker svg {
  display: block;
  pointer-events: none;
}

.pet-map .leaflet-container .leaflet-control-attribution,
.pet-map .leaflet-control-scale-line {
  font-size: 10px;
  color: var(--label);
  background: var(--land);
  text-shadow: none;
}
.pet-map .leaflet-control-scale-line {
  border-width: 0 1px 1px;
  border-color: var(--label);
}
.pet-map .leaflet-left .leaflet-control-scale {
  margin: 0 0 6px 12px;
}
