/** Blocks the page's main thread, as a suspended or overloaded app does. */
export function stallJavaScript(durationMs: number): void {
  const endTimeMs = performance.now() + durationMs
  while (performance.now() < endTimeMs) continue
}
