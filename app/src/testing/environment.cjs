// Left to itself, Node frees a worker's heap before it exits, which can outlast the half second
// that Jest allows. This runs only once nothing is open, so it hides no leak.
process.once("beforeExit", () => process.exit());

module.exports = require(require("jest-expo/jest-preset").testEnvironment);
