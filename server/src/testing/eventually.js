import { setTimeout as sleep } from "node:timers/promises";

/** Repeats `attempt` until it stops throwing, and gives its result or its last error. */
export async function eventually(attempt, patienceMs = 45_000) {
  const deadline = Date.now() + patienceMs;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(50);
    }
  }
}
