import "./build.js";

await import("../server/src/serve.js");
