/** Copies, because a Buffer need not be aligned for float32. */
export function copyFloatSamples(bytes: Uint8Array): Float32Array {
  return new Float32Array(new Uint8Array(bytes).buffer)
}
