import { describe, expect, it } from 'vitest'
import { SAMPLE_RATES_HZ } from '@/types/audioFormat'
import { convertFile } from './support/engineCli'
import { decodeWithSox, encodeWithSox } from './support/referenceTools'
import { findMismatch, measureRmsDb, subtractSamples } from './support/samples'
import { generateNoise, generateSignal, generateSine } from './support/signals'
import { createTemporaryDirectory } from './support/temporaryDirectory'

const { createFilePath } = createTemporaryDirectory()

const MONO_96 = { sampleRateHz: 96000, channels: 1, bitDepth: 24 }
const ONE_SECOND = { ...MONO_96, frameCount: 96000 }
const STEP_16_BIT = 2 ** -15

async function convertSamples(samples, format, options) {
  const sourcePath = createFilePath('wav')
  const path = createFilePath('wav')
  await encodeWithSox(sourcePath, format, samples)
  await convertFile(sourcePath, path, { container: 'wav', ...options })
  return decodeWithSox(path)
}

/** The abrupt start and end of a tone are not band-limited. */
function removeEdges(samples) {
  return samples.subarray(8000, -8000)
}

describe.concurrent('resampling', () => {
  const ratePairs = SAMPLE_RATES_HZ.flatMap((inputRateHz) =>
    SAMPLE_RATES_HZ.filter((rateHz) => rateHz !== inputRateHz).map(
      (outputRateHz) => [inputRateHz, outputRateHz]
    )
  )

  it.each(ratePairs)(
    'from %i to %i Hz has no time shift and no error at chunk boundaries',
    async (inputRateHz, outputRateHz) => {
      const generateTones = (sampleRateHz) =>
        generateSignal(
          {
            sampleRateHz,
            channels: 2,
            frameCount: 6 * sampleRateHz,
            amplitude: 0.9,
          },
          (timeSeconds, channel) =>
            Math.sin(2 * Math.PI * [997, 19_001][channel] * timeSeconds)
        )
      const format = { sampleRateHz: inputRateHz, channels: 2, bitDepth: 24 }
      const output = await convertSamples(generateTones(inputRateHz), format, {
        sampleRateHz: outputRateHz,
      })
      const expected = generateTones(outputRateHz)
      expect(
        findMismatch(removeEdges(output), removeEdges(expected), 2 ** -22)
      ).toBeNull()
    }
  )

  async function measureGainDb(frequencyHz) {
    const input = generateSine({ ...MONO_96, frameCount: 300_000, frequencyHz })
    const output = await convertSamples(input, MONO_96, { sampleRateHz: 44100 })
    return measureRmsDb(removeEdges(output)) - measureRmsDb(input)
  }

  it('from 96 to 44.1 kHz keeps 20 kHz within 0.1 dB', async () => {
    expect(Math.abs(await measureGainDb(20_000))).toBeLessThan(0.1)
  })

  it.each([22_100, 23_000, 30_001, 47_000])(
    'from 96 to 44.1 kHz keeps the alias of %i Hz below −120 dB',
    async (frequencyHz) => {
      expect(await measureGainDb(frequencyHz)).toBeLessThan(-120)
    }
  )

  it.each([2, 100, 262_080, 262_081, 263_000])(
    'rounds the length of %i frames',
    async (frameCount) => {
      const output = await convertSamples(
        generateNoise({ ...MONO_96, frameCount }),
        MONO_96,
        { sampleRateHz: 44100 }
      )
      expect(output.length).toBe(Math.round((frameCount * 44100) / 96000))
    }
  )
})

describe.concurrent('a conversion to 16 bits', () => {
  it('keeps 16-bit audio from a 24-bit file exact', async () => {
    const input = generateNoise({ ...ONE_SECOND, bitDepth: 16 })
    const output = await convertSamples(input, MONO_96, { bitDepth: 16 })
    expect(findMismatch(output, input)).toBeNull()
  })

  it('adds the noise of triangular dither to 24-bit audio', async () => {
    const input = generateNoise({ ...ONE_SECOND, amplitude: 0.5 })
    const output = await convertSamples(input, MONO_96, { bitDepth: 16 })
    const expectedDb = 20 * Math.log10(STEP_16_BIT / 2)
    expect(measureRmsDb(subtractSamples(output, input))).toBeCloseTo(
      expectedDb,
      0
    )
  })

  it('preserves a level that rounding alone would remove', async () => {
    const input = generateSignal(ONE_SECOND, () => STEP_16_BIT / 4)
    const output = await convertSamples(input, MONO_96, { bitDepth: 16 })
    const mean = output.reduce((sum, sample) => sum + sample) / output.length
    expect(mean / STEP_16_BIT).toBeCloseTo(0.25, 1)
  })

  it.each([96000, 44100])(
    'keeps digital silence after a sound silent at %i Hz',
    async (sampleRateHz) => {
      const input = generateNoise(ONE_SECOND).fill(0, 24000)
      const output = await convertSamples(input, MONO_96, {
        bitDepth: 16,
        sampleRateHz,
      })
      expect(measureRmsDb(output.subarray(0.3 * sampleRateHz))).toBe(-Infinity)
    }
  )

  it('keeps a dead channel silent', async () => {
    const format = { ...ONE_SECOND, channels: 2 }
    const input = generateSignal(format, (timeSeconds, channel) =>
      channel === 0 ? Math.sin(1000 * timeSeconds) : 0
    )
    const output = await convertSamples(input, format, { bitDepth: 16 })
    expect(measureRmsDb(output.filter((_, index) => index % 2 === 1))).toBe(
      -Infinity
    )
  })

  it('saturates at full scale', async () => {
    const input = generateSignal(ONE_SECOND, () => 1)
    const output = await convertSamples(input, MONO_96, { bitDepth: 16 })
    expect(findMismatch(output, input, 2 * STEP_16_BIT)).toBeNull()
  })
})
