import { addAreaWatching } from "./watchers.js";

export { geohashOf, locationColumns } from "./cells.js";
export { emitToWatchers } from "./watchers.js";

export function nearby(app) {
  addAreaWatching(app);
}
