/** How long a test waits for anything. Only one that fails waits it out. */
export const PATIENCE_MS = 60_000;

/** Waits for `assertion` to stop throwing, outside React. */
export async function until(assertion, timeoutMs = PATIENCE_MS) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, 20));
    }
  }
}
