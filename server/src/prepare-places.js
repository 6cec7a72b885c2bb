// Runs at install, since the server's own user may have no right to write in the package.
import { nearestPlace } from "./places/index.js";

nearestPlace({ lat: 0, lng: 0 });
