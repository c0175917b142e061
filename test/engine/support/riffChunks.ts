export function buildChunk(id: string, body: Buffer): Buffer {
  const header = Buffer.alloc(8, id)
  header.writeUInt32LE(body.length, 4)
  return Buffer.concat([header, body, Buffer.alloc(body.length % 2)])
}

/** The offset of the body of the first chunk with this id. */
export function findChunkBody(bytes: Buffer, id: string): number {
  const offset = bytes.indexOf(id)
  if (offset < 0) throw new Error(`No "${id}" chunk`)
  return offset + 8
}
