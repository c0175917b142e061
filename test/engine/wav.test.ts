import {
  appendFileSync,
  readFileSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs'
import { open } from 'node:fs/promises'
import { beforeAll, describe, expect, it } from 'vitest'
import {
  convertFile,
  probeFile,
  recordFile,
  recoverAudioFile,
} from './support/engineCli'
import { killAtWrite, recordKilledFile } from './support/killedFiles'
import {
  decodeWithSox,
  encodeWithFfmpeg,
  encodeWithSox,
  probeWithFfprobe,
} from './support/referenceTools'
import { buildChunk, findChunkBody } from './support/riffChunks'
import { findMismatch } from './support/samples'
import { generateNoise } from './support/signals'
import { buildSilentPeaks } from './support/storedPeaks'
import { createTemporaryDirectory } from './support/temporaryDirectory'
import { getTestFormat } from './support/testFormats'

const { createFilePath } = createTemporaryDirectory()

// 24-bit mono with an odd frame count needs a pad byte.
const FORMAT = { ...getTestFormat('wav'), channels: 1 }
const FRAME_SIZE = 3
const NOISE = generateNoise({ ...FORMAT, frameCount: 5001 })

function writeWav(bytes) {
  const path = createFilePath('wav')
  writeFileSync(path, bytes)
  return path
}

function setChunkSize(bytes, id, size) {
  const copy = Buffer.from(bytes)
  copy.writeUInt32LE(size, findChunkBody(copy, id) - 4)
  return copy
}

function insertChunk(bytes, offset, chunk) {
  const result = Buffer.concat([
    bytes.subarray(0, offset),
    chunk,
    bytes.subarray(offset),
  ])
  return setChunkSize(result, 'RIFF', result.length - 8)
}

async function expectToReadNoise(sourcePath, fromFrame = 0) {
  const path = createFilePath('wav')
  await convertFile(sourcePath, path, { container: 'wav', fromFrame })
  expect(findMismatch(await decodeWithSox(path), NOISE)).toBeNull()
}

let extensibleBytes
beforeAll(async () => {
  const path = createFilePath('wav')
  await encodeWithSox(path, FORMAT, NOISE)
  extensibleBytes = readFileSync(path)
})

describe.concurrent('the WAV reader', () => {
  const oddChunk = buildChunk('iXML', Buffer.from('odd'))

  it.each([
    ['an EXTENSIBLE header', (bytes) => bytes],
    [
      'an odd chunk before the audio',
      (bytes) => insertChunk(bytes, 12, oddChunk),
    ],
    [
      'a chunk after the audio',
      (bytes) => insertChunk(bytes, bytes.length, oddChunk),
    ],
    ['no last pad byte', (bytes) => bytes.subarray(0, -1)],
    [
      'a RIFF size that is too large',
      (bytes) => setChunkSize(bytes, 'RIFF', bytes.length),
    ],
    [
      'an ID3v1 tag after the RIFF chunk',
      (bytes) => Buffer.concat([bytes, Buffer.alloc(128, 'TAG')]),
    ],
    [
      'sizes of 0',
      (bytes) => setChunkSize(setChunkSize(bytes, 'RIFF', 0), 'data', 0),
    ],
    [
      'a placeholder size of 2 GiB',
      (bytes) => setChunkSize(bytes, 'data', 2 ** 31),
    ],
  ])('reads a file with %s', (_, editBytes) =>
    expectToReadNoise(writeWav(editBytes(extensibleBytes)))
  )

  it('reads a file that ffmpeg wrote to a pipe', async () => {
    await expectToReadNoise(
      writeWav(
        await encodeWithFfmpeg('-', FORMAT, NOISE, '-c:a pcm_s24le -f wav')
      )
    )
  })

  it('reads RF64 from ffmpeg', async () => {
    const path = createFilePath('wav')
    await encodeWithFfmpeg(
      path,
      FORMAT,
      NOISE,
      '-c:a pcm_s24le -rf64 always -write_bext 1'
    )
    await expectToReadNoise(path)
  })

  it('reads the whole of a file whose size field wrapped past 4 GiB', async () => {
    const path = writeWav(extensibleBytes)
    truncateSync(path, extensibleBytes.length + FRAME_SIZE * 2 ** 32)
    expect((await probeFile(path)).frames).toBe(NOISE.length + 2 ** 32)
  })

  it.each([
    ['-c:a pcm_u8', 'unsupported bit depth: 8'],
    ['-c:a pcm_s32le', 'unsupported bit depth: 32'],
    ['-c:a pcm_f32le', 'unsupported bit depth: 32-bit floating point'],
    ['-c:a pcm_mulaw', 'unsupported WAV codec'],
    ['-ac 3', 'unsupported number of channels: 3'],
    ['-ar 22050', 'unsupported sample rate: 22050'],
    ['-f aiff', 'unsupported file type: AIFF'],
  ])(
    'names the cause of refusing a file made with %s',
    async (options, cause) => {
      const path = createFilePath('wav')
      await encodeWithFfmpeg(path, FORMAT, NOISE, options)
      await expect(probeFile(path)).rejects.toThrow(cause)
    }
  )
})

describe.concurrent('WAV recovery', () => {
  it('keeps recorded silence and removes the zero fill after it', async () => {
    const path = createFilePath('wav')
    const samples = NOISE.slice().fill(0, 1000)
    await recordKilledFile(path, FORMAT, samples)
    appendFileSync(path, Buffer.alloc(8192))
    await recoverAudioFile(path)
    expect(findMismatch(await decodeWithSox(path), samples)).toBeNull()
  })

  it('keeps a chunk that another program appended to a take', async () => {
    const takePath = createFilePath('wav')
    await recordFile(takePath, FORMAT, NOISE)
    const bytes = readFileSync(takePath)
    const path = writeWav(
      insertChunk(bytes, bytes.length, buildChunk('id3 ', Buffer.from('tag')))
    )
    expect(await killAtWrite('recover', path, 0)).toBe(false)
  })

  it("corrects the sizes of another program's killed file", async () => {
    const path = writeWav(
      setChunkSize(setChunkSize(extensibleBytes, 'RIFF', 0), 'data', 0)
    )
    await recoverAudioFile(path)
    expect(findMismatch(readFileSync(path), extensibleBytes)).toBeNull()
  })
})

describe.concurrent.each([
  ['past 2 GiB', 2 ** 31 + 1000, 'RIFF'],
  ['just under 4 GiB', 2 ** 32 - 30_000, 'RIFF'],
  ['whose header takes it past 4 GiB', 2 ** 32 - 1000, 'RF64'],
  ['of 5 GB', 5e9, 'RF64'],
])('a recovered take %s', (_, dataSize, signature) => {
  const frameCount = Math.floor(dataSize / FRAME_SIZE)
  const silentFrameCount = frameCount - NOISE.length
  const path = createFilePath('wav')

  // Inserts hours of silence, as a sparse range with its peaks, at the start of a killed take.
  beforeAll(async () => {
    await recordKilledFile(path, FORMAT, NOISE)
    const bytes = readFileSync(path)
    const dataOffset = findChunkBody(bytes, 'data')
    buildSilentPeaks(silentFrameCount).copy(bytes, findChunkBody(bytes, 'btpk'))
    writeFileSync(path, bytes.subarray(0, dataOffset))
    truncateSync(path, dataOffset + silentFrameCount * FRAME_SIZE)
    appendFileSync(path, bytes.subarray(dataOffset))
    await recoverAudioFile(path)
  })

  it(`has a ${signature} header with the file's size`, async () => {
    const file = await open(path)
    const { buffer } = await file.read(Buffer.alloc(28))
    await file.close()
    const riffSize =
      signature === 'RF64'
        ? Number(buffer.readBigUInt64LE(20))
        : buffer.readUInt32LE(4)
    expect([buffer.toString('ascii', 0, 4), riffSize]).toEqual([
      signature,
      statSync(path).size - 8,
    ])
  })

  it('has its whole length in ffprobe', async () => {
    expect((await probeWithFfprobe(path)).stream.duration_ts).toBe(frameCount)
  })

  it('ends with the last frames recorded', () =>
    expectToReadNoise(path, silentFrameCount))
})
