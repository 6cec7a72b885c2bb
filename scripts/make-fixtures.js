// Records what this release stores, on a server and on a device, in fixtures/VERSION.
// Every later release must open it: see server/checks/upgrade.test.js and e2e/upgrade.spec.js.
import fs from "node:fs";
import { runAdminCommand } from "../server/src/admin/index.js";
import { connect } from "../server/src/database/index.js";
import { fixturePath } from "../server/src/testing/releases.js";
import { startServer } from "../server/src/testing/server.js";
import { fillDevice } from "./fixtures/device.js";
import { fillServer, recordAnswers } from "./fixtures/server.js";
import { announce, inRoot } from "./steps/run.js";

const { version } = JSON.parse(fs.readFileSync(inRoot("package.json")));
announce(`Making the fixtures of ${version}`);

/** A backup leaves it out, and the device would then take an upgrade for a restore. */
async function copyLineage(db, dataDir) {
  const rows = await db.selectFrom("lineage").selectAll().execute();
  const copy = connect({ dataDir });
  await copy.insertInto("lineage").values(rows).execute();
  await copy.destroy();
}

let stop;
const server = await startServer(
  { after: (hook) => (stop = hook) },
  { DATABASE_URL: "" },
  { ticking: true },
);
try {
  const scene = await fillServer(server);
  const device = await fillDevice(server, scene);
  const members = await recordAnswers(scene.members);

  fs.rmSync(fixturePath(version), { recursive: true, force: true });
  await runAdminCommand(["backup", fixturePath(version, "data")], {
    DATA_DIR: server.app.settings.dataDir,
  });
  await copyLineage(server.app.db, fixturePath(version, "data"));
  const write = (name, value) =>
    fs.writeFileSync(
      fixturePath(version, name),
      `${JSON.stringify(value, null, 2)}\n`,
    );
  write("server.json", { madeAt: server.now(), members });
  write("device.json", device);
} finally {
  await stop();
}
