import { readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs'
import { describe, expect, it } from 'vitest'
import { CONTAINERS } from '@/types/audioFormat'
import {
  convertFile,
  FILE_EXTENSIONS,
  readPeaks,
  recordFile,
  recoverAudioFile,
} from './support/engineCli'
import { recordKilledFile } from './support/killedFiles'
import { encodeWithSox } from './support/referenceTools'
import { findChunkBody } from './support/riffChunks'
import { findMismatch } from './support/samples'
import { generateVoice } from './support/signals'
import { getFramesPerBin } from './support/storedPeaks'
import { createTemporaryDirectory } from './support/temporaryDirectory'
import { getTestFormat } from './support/testFormats'

const { createFilePath } = createTemporaryDirectory()

const WAV_FORMAT = getTestFormat('wav')
const VOICE = generateVoice({ ...WAV_FORMAT, frameCount: 120_001 })

async function expectPeaks(path, stereoSamples, tolerance = 2 ** -15) {
  const binSampleCount = 2 * getFramesPerBin(stereoSamples.length / 2)
  const expected = []
  stereoSamples.forEach((sample, index) => {
    const binIndex = Math.floor(index / binSampleCount)
    expected[binIndex] = Math.max(expected[binIndex] ?? 0, Math.abs(sample))
  })
  expect(findMismatch(await readPeaks(path), expected, tolerance)).toBeNull()
}

/** Peaks that are still right afterwards were stored, not decoded. */
function corruptAudio(path) {
  const bytes = readFileSync(path)
  const offset = Math.floor(bytes.length / 2)
  writeFileSync(path, bytes.fill(0x7f, offset, offset + 2000))
}

describe.concurrent.each(CONTAINERS)('the peaks of %s', (container) => {
  const format = getTestFormat(container)

  it('are stored while recording', async () => {
    const path = createFilePath(FILE_EXTENSIONS[container])
    await recordFile(path, format, VOICE)
    corruptAudio(path)
    await expectPeaks(path, VOICE)
  })

  it('are stored by a conversion', async () => {
    const sourcePath = createFilePath('wav')
    const path = createFilePath(FILE_EXTENSIONS[container])
    await encodeWithSox(sourcePath, WAV_FORMAT, VOICE)
    await convertFile(sourcePath, path, { container, fromFrame: 50_000 })
    corruptAudio(path)
    await expectPeaks(path, VOICE.subarray(100_000))
  })

  it('cover a recovered take', async () => {
    const path = createFilePath(FILE_EXTENSIONS[container])
    await recordKilledFile(path, format, VOICE)
    const { frames } = await recoverAudioFile(path)
    corruptAudio(path)
    await expectPeaks(
      path,
      VOICE.subarray(0, 2 * frames),
      container === 'aac' ? 0.05 : undefined
    )
  })
})

describe.concurrent('peaks', () => {
  it("are decoded from another program's file", async () => {
    const path = createFilePath('flac')
    await encodeWithSox(path, WAV_FORMAT, VOICE)
    await expectPeaks(path, VOICE)
  })

  it('include a one-sample spike', async () => {
    const path = createFilePath('wav')
    const samples = new Float32Array(600_000).fill(-1, 333_333, 333_334)
    await recordFile(path, WAV_FORMAT, samples)
    expect((await readPeaks(path)).filter((peak) => peak > 0)).toEqual([1])
  })

  it('are decoded when the stored ones are torn', async () => {
    const path = createFilePath('wav')
    await recordFile(path, WAV_FORMAT, VOICE)
    const bytes = readFileSync(path)
    const offset = findChunkBody(bytes, 'btpk') + 512
    writeFileSync(path, bytes.fill(0, offset, offset + 512))
    await expectPeaks(path, VOICE)
  })

  it('are decoded when the stored ones cover more than the audio', async () => {
    const path = createFilePath('wav')
    await recordFile(path, WAV_FORMAT, VOICE)
    const bytes = readFileSync(path)
    const dataOffset = findChunkBody(bytes, 'data')
    writeFileSync(
      path,
      Buffer.concat([
        bytes.subarray(0, dataOffset),
        bytes.subarray(dataOffset + 6 * 5000),
      ])
    )
    await expectPeaks(path, VOICE.subarray(2 * 5000))
  })

  it.each([0.3, 0.9])(
    'match a take recovered after truncation to %f of its size',
    async (fraction) => {
      const path = createFilePath('flac')
      await recordFile(path, getTestFormat('flac'), VOICE)
      truncateSync(path, Math.floor(fraction * statSync(path).size))
      const { frames } = await recoverAudioFile(path)
      await expectPeaks(path, VOICE.subarray(0, 2 * frames))
    }
  )
})
