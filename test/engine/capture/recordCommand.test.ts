import { spawn } from 'node:child_process'
import { once } from 'node:events'
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { describe, it } from 'vitest'
import { BIT_DEPTHS, SAMPLE_RATES_HZ } from '@/types/audioFormat'
import {
  ENGINE_CLI_PATH,
  FILE_EXTENSIONS,
  formatCliOptions,
  recordFile,
  recoverAudioFile,
} from '../support/engineCli'
import {
  decodeWithFfmpeg,
  decodeWithSox,
  verifyWithFlac,
} from '../support/referenceTools'
import { findMismatch, getSampleBytes } from '../support/samples'
import { generateNoise, generateVoice } from '../support/signals'
import { createTemporaryDirectory } from '../support/temporaryDirectory'
import { waitUntil } from './support/startEngine'

const directory = createTemporaryDirectory()
const LOSSLESS_CONTAINERS = ['wav', 'flac', 'alac']
const WAV_FORMAT = {
  container: 'wav',
  sampleRateHz: 48000,
  channels: 2,
  bitDepth: 16,
}
const LOSSLESS_FORMATS = LOSSLESS_CONTAINERS.flatMap((container) =>
  BIT_DEPTHS.flatMap((bitDepth) =>
    SAMPLE_RATES_HZ.flatMap((sampleRateHz) =>
      [1, 2].map((channels) => ({
        container,
        bitDepth,
        sampleRateHz,
        channels,
      }))
    )
  )
)

/** A voice, silence, full-scale noise and both extremes, in a prime number of frames. */
function createMixedSignal(format) {
  const samples = generateVoice({ ...format, frameCount: 30011 })
  const partLength = 9000 * format.channels
  samples.fill(0, partLength, 2 * partLength)
  samples.set(generateNoise({ ...format, frameCount: 9000 }), 2 * partLength)
  samples.set([-1, 1 - 2 ** (1 - format.bitDepth)], 3 * partLength)
  return samples
}

function spawnRecorder(path: string, format) {
  const child = spawn(
    ENGINE_CLI_PATH,
    ['record', path, ...formatCliOptions(format)],
    { stdio: ['pipe', 'ignore', 'inherit'] }
  )
  return { child, exited: once(child, 'exit') }
}

describe.concurrent('engine-cli record', () => {
  it.for(LOSSLESS_FORMATS)(
    'keeps $container $bitDepth/$sampleRateHz with $channels channels bit for bit',
    async (format, { expect }) => {
      const path = directory.createFilePath(FILE_EXTENSIONS[format.container])
      const samples = createMixedSignal(format)

      const description = await recordFile(path, format, samples)

      expect(description).toEqual({ ...format, frames: 30011 })
      expect(findMismatch(await decodeWithFfmpeg(path), samples)).toBeNull()
      if (format.container === 'flac') await verifyWithFlac(path)
    }
  )

  it.for(BIT_DEPTHS)(
    'rounds and saturates to %i bits without dither',
    async (bitDepth, { expect }) => {
      const path = directory.createFilePath('wav')
      const step = 2 ** (1 - bitDepth)
      const fractions = [0.4, 0.6, -1.4, -1.6].map((value) => value * step)
      const samples = Float32Array.of(...fractions, 1, 7, -Infinity, NaN)
      await recordFile(path, { ...WAV_FORMAT, bitDepth }, samples)

      const expected = [0, step, -step, -2 * step, 1 - step, 1 - step, -1, 0]
      expect(findMismatch(await decodeWithFfmpeg(path), expected)).toBeNull()
    }
  )

  it.for(LOSSLESS_CONTAINERS)(
    'writes an empty %s file for empty input',
    async (container, { expect }) => {
      const path = directory.createFilePath(FILE_EXTENSIONS[container])
      const format = { ...WAV_FORMAT, container }

      const { frames } = await recordFile(path, format, new Float32Array())

      expect(frames).toBe(0)
    }
  )

  it('waits for the encoder instead of dropping frames', async ({ expect }) => {
    const path = directory.createFilePath('flac')
    const format = { ...WAV_FORMAT, container: 'flac', channels: 1 }
    const samples = generateNoise({ ...format, frameCount: 60 * 48000 })
    await recordFile(path, format, samples)

    expect(findMismatch(await decodeWithSox(path), samples)).toBeNull()
  })

  it('joins a frame that is split across writes', async ({ expect }) => {
    const path = directory.createFilePath('wav')
    const samples = generateNoise({ ...WAV_FORMAT, frameCount: 100 })
    const { child, exited } = spawnRecorder(path, WAV_FORMAT)
    child.stdin.write(getSampleBytes(samples).subarray(0, 101))
    await sleep(300)
    child.stdin.end(getSampleBytes(samples).subarray(101))
    await exited

    expect(findMismatch(await decodeWithSox(path), samples)).toBeNull()
  })

  it('never overwrites a file', async ({ expect }) => {
    const path = directory.createFilePath('wav')
    writeFileSync(path, 'existing')

    await expect(
      recordFile(path, WAV_FORMAT, new Float32Array(2))
    ).rejects.toThrow(/exited with 1.*exists/)
    expect(readFileSync(path, 'utf8')).toBe('existing')
  })
})

describe.concurrent('a take killed with SIGKILL', () => {
  const FORMATS = [
    ...LOSSLESS_CONTAINERS.map((container) => ({ ...WAV_FORMAT, container })),
    { ...WAV_FORMAT, container: 'aac', bitDepth: null, bitrateKbps: 256 },
  ]
  const samples = generateVoice({ ...WAV_FORMAT, frameCount: 6 * 48000 })

  it.for(FORMATS)(
    'in $container recovers as an exact prefix of the finished take',
    async (format, { expect }) => {
      const extension = FILE_EXTENSIONS[format.container]
      const finishedPath = directory.createFilePath(extension)
      await recordFile(finishedPath, format, samples)
      const killSizeBytes = 0.4 * statSync(finishedPath).size
      const takeDirectory = mkdtempSync(join(directory.path, 'killed-'))
      const path = join(takeDirectory, `take.${extension}`)

      const { child, exited } = spawnRecorder(path, format)
      await new Promise((done) =>
        child.stdin.write(getSampleBytes(samples), done)
      )
      await waitUntil(() => statSync(path).size >= killSizeBytes).finally(() =>
        child.kill('SIGKILL')
      )
      await exited
      const { frames } = await recoverAudioFile(path)

      const sampleCount = frames * format.channels
      const [recovered, finished] = await Promise.all(
        [path, finishedPath].map(decodeWithFfmpeg)
      )
      expect(frames).toBeGreaterThan(48000)
      expect(
        findMismatch(recovered, finished.subarray(0, sampleCount))
      ).toBeNull()
      expect(readdirSync(takeDirectory)).toEqual([`take.${extension}`])
    }
  )
})
