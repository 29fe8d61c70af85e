/** Sets no timer for 0 ms, so that stand-ins answer without fake timers being advanced. */
export async function delay(durationMs: number): Promise<void> {
  if (durationMs > 0) await new Promise((resolve) => setTimeout(resolve, durationMs));
}
