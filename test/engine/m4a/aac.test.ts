import { readFileSync, statSync } from 'node:fs'
import { describe, expect, it } from 'vitest'
import { ENGINE_CLI_PATH, convertFile, probeFile } from '../support/engineCli'
import { decodeWithFfmpeg, probeWithFfprobe } from '../support/referenceTools'
import { runProgram } from '../support/runProgram'
import { findMismatch, measureRmsDb, subtractSamples } from '../support/samples'
import { generateNoise, generateSine, generateVoice } from '../support/signals'
import { getTestFormat } from '../support/testFormats'
import {
  buildBox,
  buildTextData,
  encodeUint32,
  replaceEdits,
  replaceTags,
} from './support/boxes'
import { createM4aFiles } from './support/m4aFiles'

const {
  createFilePath,
  decodeWithEngine,
  encodeFfmpegM4a,
  recordM4a,
  writeM4a,
} = createM4aFiles()

const FORMAT = { ...getTestFormat('aac'), channels: 1 }
const SAMPLES = generateVoice({ ...FORMAT, frameCount: 50_001 })
const QUANTIZATION_STEP = 2 ** -23

// A shift by one frame leaves an error of -25 dB.
const MAX_ALIGNED_ERROR_DB = -35

function measureErrorDb(actual: Float32Array, expected: Float32Array) {
  return (
    measureRmsDb(subtractSamples(expected, actual)) - measureRmsDb(expected)
  )
}

function runEngineCliWithoutFfmpeg(cliArguments: string[]) {
  return runProgram('env', [
    'PATH=/nonexistent',
    ENGINE_CLI_PATH,
    ...cliArguments,
  ])
}

describe.concurrent('AAC', () => {
  it.each([
    ['a voice', generateVoice],
    ['a tone', (options) => generateSine({ ...options, frequencyHz: 440 })],
    [
      'quiet noise',
      (options) => generateNoise({ ...options, amplitude: 0.0005 }),
    ],
  ])(
    'stores 60 s of %s at 64 kbps in 480 kB ±15%%',
    async (_name, generateSamples) => {
      const format = { ...FORMAT, bitrateKbps: 64 }
      const samples = generateSamples({
        ...format,
        frameCount: 60 * format.sampleRateHz,
      })
      const path = await recordM4a(format, samples)
      expect(Math.abs(statSync(path).size / 480_000 - 1)).toBeLessThan(0.15)
    }
  )

  it.each([0, 1, 1024, 1025])(
    'gives a take of %i frames its exact length',
    async (frameCount) => {
      const path = await recordM4a(FORMAT, SAMPLES.subarray(0, frameCount))
      expect((await probeFile(path)).frames).toBe(frameCount)
    }
  )

  it.each([
    [44100, 1],
    [48000, 2],
  ])(
    'describes AAC-LC at %i Hz with %i channels to ffprobe',
    async (sampleRateHz, channels) => {
      const format = { ...FORMAT, sampleRateHz, channels }
      const path = await recordM4a(
        format,
        generateVoice({ ...format, frameCount: 5001 })
      )
      expect((await probeWithFfprobe(path)).stream).toMatchObject({
        profile: 'LC',
        sample_rate: String(sampleRateHz),
        channels,
        start_pts: 0,
        duration_ts: 5001,
      })
    }
  )

  it('hides the priming from ffmpeg', async () => {
    const decoded = await decodeWithFfmpeg(await recordM4a(FORMAT, SAMPLES))
    expect(measureErrorDb(decoded, SAMPLES)).toBeLessThan(MAX_ALIGNED_ERROR_DB)
  })

  it('does not shift in time over repeated trims', async () => {
    let path = await recordM4a(FORMAT, SAMPLES)
    for (const fromFrame of [7001, 333, 1]) {
      const trimmedPath = createFilePath('m4a')
      await convertFile(path, trimmedPath, { container: 'aac', fromFrame })
      path = trimmedPath
    }
    const decoded = await decodeWithEngine(path)
    expect(decoded).toHaveLength(SAMPLES.length - 7335)
    expect(measureErrorDb(decoded, SAMPLES.subarray(7335))).toBeLessThan(
      MAX_ALIGNED_ERROR_DB
    )
  })

  it.each([0, 1024, 20_479, 50_000])(
    "decodes ffmpeg's file from frame %i as ffmpeg does",
    async (fromFrame) => {
      // Noise substitution is random, so it would differ after a seek.
      const path = await encodeFfmpegM4a(FORMAT, SAMPLES, '-c:a aac -aac_pns 0')
      const expected = (await decodeWithFfmpeg(path)).subarray(
        fromFrame,
        SAMPLES.length
      )
      const decoded = await decodeWithEngine(path, { fromFrame })
      expect(findMismatch(decoded, expected, QUANTIZATION_STEP)).toBeNull()
    }
  )

  it('takes the priming and length from iTunSMPB when there is no edit', async () => {
    const bytes = replaceEdits(
      readFileSync(await recordM4a(FORMAT, SAMPLES)),
      []
    )
    const item = buildBox(
      '----',
      buildBox('mean', encodeUint32(0), 'com.apple.iTunes'),
      buildBox('name', encodeUint32(0), 'iTunSMPB'),
      buildTextData(' 00000000 00000840 000001C0 000000000000B000 00000000')
    )
    const allSamples = await decodeWithFfmpeg(writeM4a(bytes))
    const decoded = await decodeWithEngine(writeM4a(replaceTags(bytes, item)))
    expect(
      findMismatch(
        decoded,
        allSamples.subarray(0x840, 0xb840),
        QUANTIZATION_STEP
      )
    ).toBeNull()
  })

  it('is probed without a decoder', async () => {
    const path = await recordM4a(FORMAT, SAMPLES)
    const { stdout } = await runEngineCliWithoutFfmpeg(['probe', path])
    expect(JSON.parse(stdout.toString()).frames).toBe(SAMPLES.length)
  })

  it('names ffmpeg when the desktop lacks it', async () => {
    const path = await encodeFfmpegM4a(FORMAT, SAMPLES, '-c:a aac')
    await expect(runEngineCliWithoutFfmpeg(['peaks', path])).rejects.toThrow(
      'needs ffmpeg, which is not on PATH'
    )
  })
})
