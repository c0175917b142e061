import { closeSync, openSync, readFileSync, statSync, writeSync } from 'node:fs'
import { beforeAll, describe, expect, it } from 'vitest'
import { copyFloatSamples } from '../../../dev/common/copyFloatSamples'
import { probeFile, recoverAudioFile } from '../support/engineCli'
import { probeWithFfprobe } from '../support/referenceTools'
import { runProgram, splitOptions } from '../support/runProgram'
import { findMismatch } from '../support/samples'
import { generateNoise } from '../support/signals'
import { buildSilentPeaks } from '../support/storedPeaks'
import { findBoxOffset } from './support/boxes'
import { createM4aFiles } from './support/m4aFiles'

const { decodeWithEngine, recordM4a, writeM4a } = createM4aFiles()

const FORMAT = {
  container: 'alac',
  sampleRateHz: 96000,
  channels: 1,
  bitDepth: 16,
}
const PEAKS_OFFSET = 100
const INDEX_BLOCK_SIZE = 644
const FRAMES_PER_CHUNK = 128 * 4096
const CHUNK_COUNT = 8250
const FRAME_COUNT = CHUNK_COUNT * FRAMES_PER_CHUNK
const CHUNK_SAMPLES = generateNoise({
  ...FORMAT,
  frameCount: FRAMES_PER_CHUNK,
  amplitude: 0.005,
})
const LAST_SECOND = CHUNK_SAMPLES.subarray(-FORMAT.sampleRateHz)

/** A sparse killed take that repeats one chunk. Only its first and last chunks hold packets. */
async function createKilledTake() {
  const bytes = readFileSync(await recordM4a(FORMAT, CHUNK_SAMPLES))
  const headerSize = bytes.indexOf('pidx')
  const chunk = bytes.subarray(headerSize, findBoxOffset(bytes, 'moov'))
  buildSilentPeaks(FRAME_COUNT).copy(bytes, PEAKS_OFFSET)

  const path = writeM4a(bytes.subarray(0, headerSize))
  const descriptor = openSync(path, 'r+')
  for (let index = 0; index < CHUNK_COUNT; index++) {
    const hasPackets = index === 0 || index >= CHUNK_COUNT - 8
    const size = hasPackets ? chunk.length : INDEX_BLOCK_SIZE
    writeSync(descriptor, chunk, 0, size, headerSize + index * chunk.length)
  }
  closeSync(descriptor)
  return path
}

describe('a recovered M4A take beyond 4 GiB and 2^32 frames', () => {
  let path: string

  beforeAll(async () => {
    path = await createKilledTake()
    await recoverAudioFile(path)
    expect(Math.min(FRAME_COUNT, statSync(path).size)).toBeGreaterThan(2 ** 32)
  })

  it('has every frame', async () => {
    expect((await probeFile(path)).frames).toBe(FRAME_COUNT)
  })

  it('has its full duration in ffprobe', async () => {
    expect((await probeWithFfprobe(path)).stream.duration_ts).toBe(FRAME_COUNT)
  })

  it('decodes at its end', async () => {
    const decoded = await decodeWithEngine(path, {
      fromFrame: FRAME_COUNT - FORMAT.sampleRateHz,
    })
    expect(findMismatch(decoded, LAST_SECOND)).toBeNull()
  })

  it('decodes at its end in ffmpeg', async () => {
    const startSeconds = FRAME_COUNT / FORMAT.sampleRateHz - 1
    const { stdout } = await runProgram('ffmpeg', [
      ...splitOptions(`-v error -ss ${startSeconds} -i`),
      path,
      ...splitOptions('-f f32le -'),
    ])
    expect(findMismatch(copyFloatSamples(stdout), LAST_SECOND)).toBeNull()
  })
})
