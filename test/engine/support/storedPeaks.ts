const MAX_BIN_COUNT = 1024

export function getFramesPerBin(frameCount: number): number {
  return 2 ** Math.max(0, Math.ceil(Math.log2(frameCount / MAX_BIN_COUNT)))
}

/** The stored peaks of digital silence, as docs/audio-files.md defines them. */
export function buildSilentPeaks(frameCount: number): Buffer {
  const binCount = Math.ceil(frameCount / getFramesPerBin(frameCount))
  const payload = Buffer.alloc(10 + 2 * binCount)
  payload.writeUInt16LE(1, 0)
  payload.writeBigUInt64LE(BigInt(frameCount), 2)
  const fnv1aHash = payload.reduce(
    (hash, byte) => Math.imul(hash ^ byte, 16777619),
    2166136261
  )
  const header = Buffer.alloc(8)
  header.writeUInt32LE(payload.length, 0)
  header.writeInt32LE(fnv1aHash, 4)
  return Buffer.concat([header, payload])
}
