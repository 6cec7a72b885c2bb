#!/usr/bin/env node
const words = process.argv.slice(2).join(" ");

await import(["", "serve"].includes(words) ? "./serve.js" : "./admin.js");
