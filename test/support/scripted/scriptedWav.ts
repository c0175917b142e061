import { existsSync, readFileSync } from 'node:fs'
import { EngineError } from '@/services/EngineError'
import { audioFileInfoSchema, type AudioFileInfo } from '@/types/audioFile'

const HEADER_SIZE = 44
const CHUNK_HEADER_SIZE = 8
export const TONE_AMPLITUDE = 0.5

/** A WAV file of a 1 kHz tone, followed by a chunk that holds the tags as JSON. */
export function encodeToneWav({
  format,
  frameCount,
  tags,
}: Omit<AudioFileInfo, 'fileSizeBytes'>): Buffer {
  const { sampleRateHz, channels, bitDepth } = format
  const sampleSize = bitDepth / 8
  const dataSize = frameCount * channels * sampleSize
  const data = Buffer.alloc(dataSize + (dataSize % 2))
  for (let index = 0; index < frameCount * channels; index++) {
    const phase =
      (2 * Math.PI * 1000 * Math.floor(index / channels)) / sampleRateHz
    data.writeIntLE(
      Math.round(Math.sin(phase) * TONE_AMPLITUDE * 2 ** (bitDepth - 1)),
      index * sampleSize,
      sampleSize
    )
  }

  const json = Buffer.from(JSON.stringify(tags))
  const tagsChunk = Buffer.concat([
    Buffer.from('json\0\0\0\0'),
    json,
    Buffer.alloc(json.length % 2),
  ])
  tagsChunk.writeUInt32LE(json.length, 4)

  const header = Buffer.alloc(HEADER_SIZE)
  header.write('RIFF', 0)
  header.writeUInt32LE(
    HEADER_SIZE - CHUNK_HEADER_SIZE + data.length + tagsChunk.length,
    4
  )
  header.write('WAVEfmt ', 8)
  header.writeUInt32LE(16, 16)
  header.writeUInt16LE(1, 20)
  header.writeUInt16LE(channels, 22)
  header.writeUInt32LE(sampleRateHz, 24)
  header.writeUInt32LE(sampleRateHz * channels * sampleSize, 28)
  header.writeUInt16LE(channels * sampleSize, 32)
  header.writeUInt16LE(bitDepth, 34)
  header.write('data', 36)
  header.writeUInt32LE(dataSize, 40)
  return Buffer.concat([header, data, tagsChunk])
}

/** Reads only the layout that encodeToneWav writes. */
export function probeToneWav(path: string): AudioFileInfo {
  if (!existsSync(path))
    throw new EngineError('fileNotFound', `"${path}" does not exist`)
  try {
    const bytes = readFileSync(path)
    const dataSize = bytes.readUInt32LE(40)
    const jsonOffset =
      HEADER_SIZE + dataSize + (dataSize % 2) + CHUNK_HEADER_SIZE
    return audioFileInfoSchema.parse({
      format: {
        container: 'wav',
        channels: bytes.readUInt16LE(22),
        sampleRateHz: bytes.readUInt32LE(24),
        bitDepth: bytes.readUInt16LE(34),
        bitrateKbps: null,
      },
      frameCount: dataSize / bytes.readUInt16LE(32),
      fileSizeBytes: bytes.length,
      tags: JSON.parse(
        bytes.toString(
          'utf8',
          jsonOffset,
          jsonOffset + bytes.readUInt32LE(jsonOffset - 4)
        )
      ),
    })
  } catch {
    throw new EngineError('invalidFile', `"${path}" is not a scripted WAV file`)
  }
}
