import { importTests } from "./import-tests.js";

await importTests("checks");
