import "./build.js";

await import("../server/src/demo/serve.js");
