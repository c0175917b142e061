import { existsSync, readFileSync, writeFileSync } from 'node:fs'
import { beforeAll, describe, expect, it } from 'vitest'
import { CONTAINERS } from '@/types/audioFormat'
import { convertFile, FILE_EXTENSIONS, recordFile } from './support/engineCli'
import { decodeWithFfmpeg } from './support/referenceTools'
import { findMismatch, measureRmsDb, subtractSamples } from './support/samples'
import { generateNoise, generateVoice } from './support/signals'
import { createTemporaryDirectory } from './support/temporaryDirectory'
import { getTestFormat } from './support/testFormats'

const { createFilePath } = createTemporaryDirectory()

// Longer than one chunk of the conversion job, and off every block boundary.
const FRAME_COUNT = 150_001
const VOICE = generateVoice({
  ...getTestFormat('wav'),
  frameCount: FRAME_COUNT,
})

function expectAlignedApproximation(actual, expected) {
  const [earlyDb, alignedDb, lateDb] = [0, 2, 4].map((sampleOffset) =>
    measureRmsDb(
      subtractSamples(expected.subarray(2, -2), actual.subarray(sampleOffset))
    )
  )
  expect(alignedDb).toBeLessThan(Math.min(earlyDb, lateDb))
  expect(alignedDb - measureRmsDb(expected)).toBeLessThan(-20)
}

describe.concurrent.each(CONTAINERS)('a take in %s', (sourceContainer) => {
  const sourcePath = createFilePath(FILE_EXTENSIONS[sourceContainer])
  beforeAll(() => recordFile(sourcePath, getTestFormat(sourceContainer), VOICE))

  async function expectConversion(options, expected) {
    const path = createFilePath(FILE_EXTENSIONS[options.container])
    const description = await convertFile(sourcePath, path, options)
    expect(description).toMatchObject({
      container: options.container,
      frames: expected.length / 2,
    })
    const decoded = await decodeWithFfmpeg(path)
    if ([sourceContainer, options.container].includes('aac')) {
      expectAlignedApproximation(decoded, expected)
    } else {
      expect(findMismatch(decoded, expected)).toBeNull()
    }
  }

  it.each(CONTAINERS)('converts to %s with every frame', (container) =>
    expectConversion({ container }, VOICE)
  )

  it('trims on exact frames', () =>
    expectConversion(
      { container: sourceContainer, fromFrame: 9_001, toFrame: 145_678 },
      VOICE.subarray(2 * 9_001, 2 * 145_678)
    ))
})

describe.concurrent.each(['wav', 'flac', 'alac'] as const)(
  'a long %s take',
  (container) => {
    const format = getTestFormat(container)
    // More chunks than the job has workers.
    const frameCount = 1_100_000
    const samples = generateNoise({ ...format, frameCount, amplitude: 0.1 })
    const sourcePath = createFilePath(FILE_EXTENSIONS[container])
    beforeAll(() => recordFile(sourcePath, format, samples))

    it.each([
      [0, 1],
      [4096, 8192],
      [frameCount - 1, frameCount],
      [1, frameCount - 1],
    ])('trims to frames %i to %i bit for bit', async (fromFrame, toFrame) => {
      const path = createFilePath(FILE_EXTENSIONS[container])
      await convertFile(sourcePath, path, { container, fromFrame, toFrame })
      const expected = samples.subarray(2 * fromFrame, 2 * toFrame)
      expect(findMismatch(await decodeWithFfmpeg(path), expected)).toBeNull()
    })
  }
)

describe('a conversion that fails', () => {
  const sourcePath = createFilePath('flac')
  beforeAll(() => recordFile(sourcePath, getTestFormat('flac'), VOICE))

  it('never overwrites the destination', async () => {
    const path = createFilePath('wav')
    writeFileSync(path, 'existing')
    await expect(
      convertFile(sourcePath, path, { container: 'wav' })
    ).rejects.toThrow('File exists')
    expect(readFileSync(path, 'utf8')).toBe('existing')
  })

  it.each([
    [{ fromFrame: -1 }, 'frame range'],
    [{ fromFrame: 10, toFrame: 10 }, 'frame range'],
    [{ toFrame: FRAME_COUNT + 1 }, 'frame range'],
    [{ sampleRateHz: 22050 }, 'sample rate: 22050'],
    [{ bitDepth: 32 }, 'bit depth: 32'],
    [{ container: 'aac', sampleRateHz: 96000 }, 'AAC sample rate: 96000'],
    [{ container: 'aac', bitrateKbps: 100 }, 'AAC bitrate: 100'],
  ])(
    'names the cause of refusing %o and creates no file',
    async (options, cause) => {
      const path = createFilePath('wav')
      await expect(
        convertFile(sourcePath, path, { container: 'wav', ...options })
      ).rejects.toThrow(cause)
      expect(existsSync(path)).toBe(false)
    }
  )

  it('removes its output when the source is corrupt', async () => {
    const bytes = readFileSync(sourcePath)
    const corruptPath = createFilePath('flac')
    writeFileSync(corruptPath, bytes.fill(0x55, 300_000, 300_100))
    const path = createFilePath('wav')
    await expect(
      convertFile(corruptPath, path, { container: 'wav' })
    ).rejects.toThrow(/corrupt at frame \d+/)
    expect(existsSync(path)).toBe(false)
  })
})
