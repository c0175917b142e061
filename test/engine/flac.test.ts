import { readFileSync, writeFileSync } from 'node:fs'
import { beforeAll, describe, expect, it } from 'vitest'
import {
  convertFile,
  probeFile,
  recordFile,
  recoverAudioFile,
} from './support/engineCli'
import { killAtWrite } from './support/killedFiles'
import {
  decodeWithSox,
  encodeWithFfmpeg,
  encodeWithSox,
  listWithMetaflac,
  verifyWithFlac,
} from './support/referenceTools'
import { runProgram } from './support/runProgram'
import { findMismatch } from './support/samples'
import { generateNoise } from './support/signals'
import { createTemporaryDirectory } from './support/temporaryDirectory'

const { createFilePath } = createTemporaryDirectory()

const FORMAT = {
  container: 'flac',
  sampleRateHz: 44100,
  channels: 1,
  bitDepth: 16,
}
const NOISE = generateNoise({
  ...FORMAT,
  frameCount: 30 * 44100 + 1,
  amplitude: 0.01,
})

function writeFlac(bytes) {
  const path = createFilePath('flac')
  writeFileSync(path, bytes)
  return path
}

const takePath = createFilePath('flac')
beforeAll(() => recordFile(takePath, FORMAT, NOISE))

describe.concurrent('the FLAC writer', () => {
  const exportPath = createFilePath('flac')
  beforeAll(() => convertFile(takePath, exportPath, { container: 'flac' }))

  it('signs an export with its length and MD5', () =>
    expect(verifyWithFlac(exportPath)).resolves.toBeUndefined())

  it.each([
    ['a take', takePath],
    ['an export', exportPath],
  ])('spreads seek points over the blocks of %s', async (_, path) => {
    const { stdout } = await runProgram('flac', ['--analyze', '--stdout', path])
    const blockOffsets = [
      ...String(stdout).matchAll(/^frame=\d+\toffset=(\d+)/gm),
    ].map((match) => Number(match[1]))
    const seekTable = await listWithMetaflac(path, 'SEEKTABLE')
    const points = [
      ...seekTable.matchAll(
        /sample_number=(\d+), stream_offset=(\d+), frame_samples=(\d+)/g
      ),
    ].map((match) => match.slice(1).map(Number))

    expect(points.at(-1)[0]).toBeGreaterThan(NOISE.length / 2)
    for (const [frame, offset, blockFrameCount] of points) {
      expect(offset).toBe(
        blockOffsets[frame / blockFrameCount] - blockOffsets[0]
      )
    }
  })
})

describe.concurrent('the FLAC reader', () => {
  const id3v2Tag = Buffer.concat([
    Buffer.from('ID3\x04\0\0\0\0\x02\x01', 'latin1'),
    Buffer.alloc(257),
  ])
  const id3v1Tag = Buffer.alloc(128, 'TAG')
  const files = {}
  beforeAll(async () => {
    const path = createFilePath('flac')
    await encodeWithSox(path, FORMAT, NOISE)
    files['ID3 tags around the stream'] = Buffer.concat([
      id3v2Tag,
      readFileSync(path),
      id3v1Tag,
    ])
    files['no length'] = await encodeWithFfmpeg(
      '-',
      FORMAT,
      NOISE,
      '-sample_fmt s16 -f flac'
    )
  })

  describe.each(['ID3 tags around the stream', 'no length'])(
    'on a file with %s',
    (name) => {
      it('reads every frame', async () => {
        const path = createFilePath('wav')
        await convertFile(writeFlac(files[name]), path, { container: 'wav' })
        expect(findMismatch(await decodeWithSox(path), NOISE)).toBeNull()
      })

      it('finds nothing to recover', async () => {
        expect(await killAtWrite('recover', writeFlac(files[name]), 0)).toBe(
          false
        )
      })
    }
  )

  it.each([
    [{ channels: 3 }, 'unsupported number of channels: 3'],
    [{ bitDepth: 8 }, 'unsupported bit depth: 8'],
    [{ sampleRateHz: 192000 }, 'unsupported sample rate: 192000'],
  ])('names the cause of refusing %o', async (format, cause) => {
    const path = createFilePath('flac')
    await encodeWithSox(path, { ...FORMAT, ...format }, NOISE.subarray(0, 3000))
    await expect(probeFile(path)).rejects.toThrow(cause)
  })
})

describe.concurrent('recovery of a truncated 30 s FLAC take', () => {
  const readTruncatedTake = () => readFileSync(takePath).subarray(0, -5000)

  function invertByte(path, offset) {
    const bytes = readFileSync(path)
    bytes[offset] ^= 0xff
    writeFileSync(path, bytes)
  }

  it('computes the MD5 without decoding the start', async () => {
    const path = writeFlac(readTruncatedTake())
    invertByte(path, 100_000)
    const { frames } = await recoverAudioFile(path)
    invertByte(path, 100_000)
    expect(frames).toBeGreaterThan(29 * FORMAT.sampleRateHz)
    await verifyWithFlac(path)
  })

  it('decodes from the start when the resume points are torn', async () => {
    const bytes = readTruncatedTake()
    const path = writeFlac(bytes)
    invertByte(path, bytes.indexOf('btak') + 1000)
    expect((await recoverAudioFile(path)).frames).toBeGreaterThan(
      29 * FORMAT.sampleRateHz
    )
    await verifyWithFlac(path)
  })

  it('ends the take at a hole in its last seconds', async () => {
    const bytes = readTruncatedTake()
    const path = writeFlac(
      bytes.fill(0, bytes.length - 60_000, bytes.length - 50_000)
    )
    const { frames } = await recoverAudioFile(path)
    expect(frames).toBeGreaterThan(28 * FORMAT.sampleRateHz)
    expect(
      findMismatch(await decodeWithSox(path), NOISE.subarray(0, frames))
    ).toBeNull()
  })

  it('refuses to delete long audio that follows damage', async () => {
    const bytes = readTruncatedTake()
    bytes.write('none', bytes.indexOf('btak'))
    const path = writeFlac(bytes.fill(0, 100_000, 110_000))
    await expect(recoverAudioFile(path)).rejects.toThrow(
      /corrupt at frame \d+ and continues/
    )
    expect(findMismatch(readFileSync(path), bytes)).toBeNull()
  })
})

describe("recovery of another program's FLAC file", () => {
  it('never deletes a valid block that follows damage', async () => {
    const sourcePath = createFilePath('flac')
    await encodeWithSox(sourcePath, FORMAT, NOISE.subarray(0, 100_000))
    const bytes = readFileSync(sourcePath).subarray(0, -100).fill(0, 9000, 9100)
    const path = writeFlac(bytes)
    await expect(recoverAudioFile(path)).rejects.toThrow('and continues')
    expect(findMismatch(readFileSync(path), bytes)).toBeNull()
  })
})
