import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { startServer } from "./server.js";

const FIXTURES = fileURLToPath(new URL("../../../fixtures", import.meta.url));

export const fixturePath = (release, ...names) =>
  path.join(FIXTURES, release, ...names);

/** The releases that left fixtures, through scripts/make-fixtures.js. */
export const listReleases = () =>
  fs.readdirSync(FIXTURES).filter((name) => /^\d/.test(name));

export const readFixture = (release, name) =>
  JSON.parse(fs.readFileSync(fixturePath(release, name), "utf8"));

/** Today's server on a copy of that release's DATA_DIR, at the time when it was made. */
export function startServerOfRelease(t, release, options) {
  const DATA_DIR = fs.mkdtempSync(path.join(os.tmpdir(), "lost-pet-map-"));
  fs.cpSync(fixturePath(release, "data"), DATA_DIR, { recursive: true });
  const startAt = readFixture(release, "server.json").madeAt;
  const after = (stop) =>
    t.after(() =>
      stop().finally(() => fs.rmSync(DATA_DIR, { recursive: true })),
    );
  return startServer(
    { after },
    { DATA_DIR, DATABASE_URL: "" },
    { ...options, startAt },
  );
}
