import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { ERROR_CODES, Refusal } from "../src/plugins/errors.js";
import { SETTING_NAMES } from "../src/settings.js";
import { startWatchedServer } from "./support/surface.js";

/** The cells of each table row, from the heading `from` up to the text `to`. */
function rowsOf(page, from, to) {
  const text = fs.readFileSync(
    new URL(`../../docs/${page}`, import.meta.url),
    "utf8",
  );
  return text
    .slice(text.indexOf(from), text.indexOf(to))
    .split("\n")
    .filter((line) => line.startsWith("| `"))
    .map((line) =>
      line
        .replaceAll("`", "")
        .split(/ *\| */)
        .slice(1),
    );
}

const assertSame = (documented, real) =>
  assert.deepEqual(documented.toSorted(), [...real].sort());

test("the API page lists exactly the routes and events that are served", async (t) => {
  const { schemas } = await startWatchedServer(t);
  const routes = rowsOf("api.md", "## Routes", "## Socket events");
  const events = rowsOf("api.md", "## Socket events", "| The server sends");
  assertSame(
    [
      ...routes.flatMap(([names]) => names.split(", ")),
      ...events.map(([name]) => `EMIT ${name}`),
    ],
    schemas.keys(),
  );
});

test("the API page lists every error code with its status", () =>
  assertSame(
    rowsOf("api.md", "## Errors", "## Limits").map(
      ([code, status]) => `${code} ${status}`,
    ),
    ERROR_CODES.map((code) => `${code} ${new Refusal(code).status}`),
  ));

test("the settings page lists every setting", () =>
  assertSame(
    rowsOf("settings.md", "## Server", "## App").map(([name]) => name),
    SETTING_NAMES,
  ));
