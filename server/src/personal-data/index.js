import { deletionRoute } from "./deletion.js";
import { exportRoute } from "./export.js";

/** Downloading and deleting an account, which both reach into every other feature. */
export function personalData(app) {
  exportRoute(app);
  deletionRoute(app);
}
