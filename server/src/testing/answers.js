import assert from "node:assert/strict";

export async function assertRefused(call, status, code) {
  const answer = await call;
  assert.deepEqual([answer.status, answer.body.code], [status, code]);
  return answer;
}

/** Makes `count` calls at the same moment. */
export const race = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

/** How many answers had each HTTP status. */
export function tally(answers) {
  const counts = {};
  for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
