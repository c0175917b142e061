import { readFileSync, statSync, writeFileSync } from 'node:fs'
import { basename } from 'node:path'
import { describe, expect, it } from 'vitest'
import { convertFile } from '../support/engineCli'
import { decodeWithFfmpeg, encodeWithSox } from '../support/referenceTools'
import { runProgram } from '../support/runProgram'
import { findMismatch } from '../support/samples'
import {
  createRandom,
  generateNoise,
  generateSignal,
  generateVoice,
} from '../support/signals'
import { getTestFormat } from '../support/testFormats'
import { findBoxOffset } from './support/boxes'
import { createM4aFiles } from './support/m4aFiles'

const {
  createFilePath,
  decodeWithEngine,
  encodeFfmpegM4a,
  recordM4a,
  writeM4a,
} = createM4aFiles()

const FORMAT = getTestFormat('alac')
const FRAMES_PER_PACKET = 4096

/** Two packets of each signal that drives the predictor or the Golomb code to a limit. */
function generateExtremeSignals(format) {
  const random = createRandom(1)
  const signals = [
    () => 0,
    () => 1,
    () => -1,
    () => 2 * random() - 1,
    () => (random() < 0.01 ? 2 ** -15 : 0),
    () => (random() < 0.01 ? 2 * random() - 1 : 0),
    (frame) => (frame % 2 === 0 ? 1 : -1),
    (frame, channel) => (frame % 100 < 50 ? 1 : -1) * (1 - 2 * channel),
    (frame, channel) =>
      Math.sin((frame % 8192) ** 2 / 5300) * (1 - 2 * channel),
    (frame) =>
      frame % 4096 < 4000 ? Math.sin(frame / 9) : Math.sign(random() - 0.5),
    // Opposite half-scale impulses give a difference of 32768 after a run of zeros.
    (frame, channel) => (frame % 1000 === 500 ? 0.5 - channel : 0),
  ]
  const signalFrameCount = 2 * FRAMES_PER_PACKET
  return generateSignal(
    { ...format, frameCount: signals.length * signalFrameCount },
    (timeSeconds, channel) => {
      const frame = Math.round(timeSeconds * format.sampleRateHz)
      return signals[Math.floor(frame / signalFrameCount)](frame, channel)
    }
  )
}

describe.concurrent.each([
  [16, 1],
  [16, 2],
  [24, 1],
  [24, 2],
])('Apple Lossless at %i bits with %i channels', (bitDepth, channels) => {
  const format = { ...FORMAT, bitDepth, channels }
  const ffmpegOptions = `-c:a alac -sample_fmt ${bitDepth === 16 ? 's16p' : 's32p'}`

  it('returns extreme signals bit for bit through ffmpeg', async () => {
    const samples = generateExtremeSignals(format)
    const path = await recordM4a(format, samples)
    expect(findMismatch(await decodeWithFfmpeg(path), samples)).toBeNull()
  })

  it('returns extreme signals bit for bit through our decoder', async () => {
    const samples = generateExtremeSignals(format)
    const path = await recordM4a(format, samples)
    expect(findMismatch(await decodeWithEngine(path), samples)).toBeNull()
  })

  it.each([
    '-compression_level 0',
    '-compression_level 2',
    '-min_prediction_order 1 -max_prediction_order 30',
  ])("decodes ffmpeg's file made with %s", async (options) => {
    const samples = generateVoice({ ...format, frameCount: 30_001 })
    const path = await encodeFfmpegM4a(
      format,
      samples,
      `${ffmpegOptions} ${options}`
    )
    expect(findMismatch(await decodeWithEngine(path), samples)).toBeNull()
  })

  it("writes a file at most 2% larger than ffmpeg's", async () => {
    const samples = generateVoice({
      ...format,
      frameCount: 1_200_000 / channels,
    })
    const path = await recordM4a(format, samples)
    const ffmpegPath = await encodeFfmpegM4a(format, samples, ffmpegOptions)
    expect(statSync(path).size / statSync(ffmpegPath).size).toBeLessThan(1.02)
  })
})

describe.concurrent('Apple Lossless', () => {
  it.each([1, 5, 10, 40, 4095, 4096, 4097])(
    'keeps a take of %i frames exact',
    async (frameCount) => {
      const samples = generateVoice({ ...FORMAT, frameCount, amplitude: 0.001 })
      const path = await recordM4a(FORMAT, samples)
      expect(findMismatch(await decodeWithFfmpeg(path), samples)).toBeNull()
    }
  )

  it('stores full-scale noise in no more space than PCM, headers aside', async () => {
    const samples = generateNoise({ ...FORMAT, frameCount: 400_000 })
    const path = await recordM4a(FORMAT, samples)
    expect(statSync(path).size).toBeLessThan(3 * samples.length + 20_000)
  })

  it('keeps the packet order when several threads encode', async () => {
    const format = { ...FORMAT, channels: 1 }
    const samples = generateVoice({ ...format, frameCount: 1_100_001 })
    const wavPath = createFilePath('wav')
    const path = createFilePath('m4a')
    await encodeWithSox(wavPath, format, samples)
    await convertFile(wavPath, path, format)
    expect(findMismatch(await decodeWithFfmpeg(path), samples)).toBeNull()
  })

  it('seeks exactly in joined files, which have short packets in the middle', async () => {
    const samples = generateVoice({ ...FORMAT, frameCount: 5000 })
    const partPath = await encodeFfmpegM4a(FORMAT, samples, '-c:a alac')
    const listPath = createFilePath('txt')
    const path = createFilePath('m4a')
    writeFileSync(listPath, `file ${basename(partPath)}\n`.repeat(3))
    await runProgram('ffmpeg', [
      '-f',
      'concat',
      '-i',
      listPath,
      '-c',
      'copy',
      path,
    ])

    const decoded = await decodeWithEngine(path, { fromFrame: 10_100 })
    expect(findMismatch(decoded, samples.subarray(2 * 100))).toBeNull()
  })

  it('names the cause for a corrupt packet', async () => {
    const samples = generateVoice({ ...FORMAT, frameCount: 5000 })
    const bytes = readFileSync(await recordM4a(FORMAT, samples))
    const firstPacketOffset = bytes.readUInt32BE(
      findBoxOffset(bytes, 'stco') + 16
    )
    bytes[firstPacketOffset] = 0x60
    await expect(decodeWithEngine(writeM4a(bytes))).rejects.toThrow(
      'invalid element tag of 3'
    )
  })
})
