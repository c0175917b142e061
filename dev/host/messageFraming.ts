/**
 * A message is two little-endian uint32 byte counts, a header and a binary payload. Headers from
 * engine-host are JSON. The core has no JSON parser, so headers to it are tagged binary values.
 */
const SIZES_BYTE_COUNT = 8

/** Mirrors ValueTag in dev/engine/host/MessageChannel.cpp. */
const TAGS = { null: 0, boolean: 1, number: 2, string: 3, array: 4, object: 5 }

function encodeCount(count: number): Buffer {
  const bytes = Buffer.allocUnsafe(4)
  bytes.writeUInt32LE(count)
  return bytes
}

function encodeNumber(number: number): Buffer {
  const bytes = Buffer.allocUnsafe(8)
  bytes.writeDoubleLE(number)
  return bytes
}

function encodeString(text: string): Buffer[] {
  const bytes = Buffer.from(text)
  return [encodeCount(bytes.length), bytes]
}

function encodeValue(value: unknown): Buffer[] {
  if (value === null || value === undefined) return [Buffer.of(TAGS.null)]
  if (typeof value === 'boolean') {
    return [Buffer.of(TAGS.boolean, Number(value))]
  }
  if (typeof value === 'number') {
    return [Buffer.of(TAGS.number), encodeNumber(value)]
  }
  if (typeof value === 'string') {
    return [Buffer.of(TAGS.string), ...encodeString(value)]
  }
  if (Array.isArray(value)) {
    const items = value.flatMap(encodeValue)
    return [Buffer.of(TAGS.array), encodeCount(value.length), ...items]
  }
  const entries = Object.entries(value)
  const members = entries.flatMap(([key, member]) => [
    ...encodeString(key),
    ...encodeValue(member),
  ])
  return [Buffer.of(TAGS.object), encodeCount(entries.length), ...members]
}

export function encodeMessage(
  header: object,
  payload: Uint8Array = new Uint8Array()
): Buffer {
  const headerBytes = Buffer.concat(encodeValue(header))
  return Buffer.concat([
    encodeCount(headerBytes.length),
    encodeCount(payload.length),
    headerBytes,
    payload,
  ])
}

/** Returns a function that takes the stream's chunks and reports each complete message. */
export function createMessageParser<Header>(
  onMessage: (header: Header, payload: Buffer) => void
) {
  let chunks: Buffer[] = []
  let missingByteCount = 0
  return (chunk: Buffer): void => {
    chunks.push(chunk)
    missingByteCount -= chunk.length
    // Concatenating on every chunk would take quadratic time for a large message.
    if (missingByteCount > 0) return

    let unparsed = Buffer.concat(chunks)
    while (unparsed.length >= SIZES_BYTE_COUNT) {
      const headerEnd = SIZES_BYTE_COUNT + unparsed.readUInt32LE(0)
      const payloadEnd = headerEnd + unparsed.readUInt32LE(4)
      missingByteCount = payloadEnd - unparsed.length
      if (missingByteCount > 0) break
      const headerJson = unparsed.toString('utf8', SIZES_BYTE_COUNT, headerEnd)
      const payload = unparsed.subarray(headerEnd, payloadEnd)
      unparsed = unparsed.subarray(payloadEnd)
      onMessage(JSON.parse(headerJson), payload)
    }
    chunks = [unparsed]
  }
}
