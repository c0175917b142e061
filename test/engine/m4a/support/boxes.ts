/** Builds and edits M4A boxes. The edits require a moov box at the end of the file. */

export function encodeUint32(...values: number[]): Buffer {
  const bytes = Buffer.alloc(4 * values.length)
  values.forEach((value, index) => bytes.writeUInt32BE(value, 4 * index))
  return bytes
}

export function buildBox(type: string, ...parts: (Buffer | string)[]): Buffer {
  const body = Buffer.concat([
    Buffer.from(type, 'latin1'),
    ...parts.map((part) => Buffer.from(part)),
  ])
  return Buffer.concat([encodeUint32(4 + body.length), body])
}

/** The offset of the last box of this type. */
export function findBoxOffset(bytes: Buffer, type: string): number {
  return bytes.lastIndexOf(type) - 4
}

/** `path` is like "moov/udta". Updates the size of each ancestor. */
export function replaceBox(bytes: Buffer, path: string, box: Buffer): Buffer {
  const ancestorOffsets = path
    .split('/')
    .map((type) => findBoxOffset(bytes, type))
  const offset = ancestorOffsets.pop()
  const oldSize = bytes.readUInt32BE(offset)
  const result = Buffer.concat([
    bytes.subarray(0, offset),
    box,
    bytes.subarray(offset + oldSize),
  ])
  for (const ancestorOffset of ancestorOffsets) {
    const size = bytes.readUInt32BE(ancestorOffset) - oldSize + box.length
    result.writeUInt32BE(size, ancestorOffset)
  }
  return result
}

/** Replaces every tag with `item`, as a tag editor may. */
export function replaceTags(bytes: Buffer, item: Buffer): Buffer {
  return replaceBox(bytes, 'moov/udta/meta/ilst', buildBox('ilst', item))
}

export function buildTextData(text: string): Buffer {
  return buildBox('data', encodeUint32(1, 0), text)
}

/** Each edit is a duration and a media time. */
export function replaceEdits(bytes: Buffer, edits: [number, number][]): Buffer {
  const entries = edits.map((edit) => encodeUint32(...edit, 0x10000))
  const editList = buildBox('elst', encodeUint32(0, edits.length), ...entries)
  return replaceBox(bytes, 'moov/trak/edts/elst', editList)
}
