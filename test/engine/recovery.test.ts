import { readFileSync, writeFileSync } from 'node:fs'
import { beforeAll, describe, expect, it } from 'vitest'
import { CONTAINERS } from '@/types/audioFormat'
import {
  FILE_EXTENSIONS,
  recordFile,
  recoverAudioFile,
} from './support/engineCli'
import { killAtWrite, recordKilledFile } from './support/killedFiles'
import {
  decodeWithFfmpeg,
  encodeWithFfmpeg,
  probeWithFfprobe,
  verifyWithFlac,
} from './support/referenceTools'
import { findMismatch } from './support/samples'
import { createRandom, generateVoice } from './support/signals'
import { createTemporaryDirectory } from './support/temporaryDirectory'
import { getTestFormat } from './support/testFormats'

const { createFilePath } = createTemporaryDirectory()

const FRAME_COUNT = 130_001
const FFMPEG_CODECS = {
  wav: 'pcm_s24le',
  flac: 'flac',
  alac: 'alac',
  aac: 'aac',
}

const DAMAGE = {
  truncated: (bytes, offset) => bytes.subarray(0, offset),
  'zero-filled': (bytes, offset) =>
    Buffer.concat([bytes.subarray(0, offset)], bytes.length + 5000),
}

describe.concurrent.each(CONTAINERS)('recovery of %s', (container) => {
  const format = getTestFormat(container)
  const samples = generateVoice({ ...format, frameCount: FRAME_COUNT })
  const takes = {}
  let expectedSamples = samples

  function writeTake(bytes) {
    const path = createFilePath(FILE_EXTENSIONS[container])
    writeFileSync(path, bytes)
    return path
  }

  async function expectExactPrefix(path, frameCount) {
    const [decoded, { stream }] = await Promise.all([
      decodeWithFfmpeg(path),
      probeWithFfprobe(path),
    ])
    expect(
      findMismatch(decoded, expectedSamples.subarray(0, 2 * frameCount))
    ).toBeNull()
    expect(stream.duration_ts).toBe(frameCount)
    if (container === 'flac') await verifyWithFlac(path)
  }

  beforeAll(async () => {
    const finishedPath = createFilePath(FILE_EXTENSIONS[container])
    const killedPath = createFilePath(FILE_EXTENSIONS[container])
    await Promise.all([
      recordFile(finishedPath, format, samples),
      recordKilledFile(killedPath, format, samples),
    ])
    takes.finished = readFileSync(finishedPath)
    takes.killed = readFileSync(killedPath)
    if (container === 'aac')
      expectedSamples = await decodeWithFfmpeg(finishedPath)
  })

  it('finalizes a killed take', async () => {
    const path = writeTake(takes.killed)
    const { frames } = await recoverAudioFile(path)
    await expectExactPrefix(path, frames)
  })

  const random = createRandom(CONTAINERS.indexOf(container))
  const cases = ['killed', 'finished'].flatMap((state) =>
    Object.keys(DAMAGE).map((damage) => [state, damage, 0.5 + 0.45 * random()])
  )

  it.each(cases)(
    'keeps an exact prefix of a %s take %s at a random byte',
    async (state, damage, fraction) => {
      const bytes = takes[state]
      const path = writeTake(
        DAMAGE[damage](bytes, Math.floor(fraction * bytes.length))
      )
      const { frames } = await recoverAudioFile(path)
      expect(frames / FRAME_COUNT).toBeGreaterThan(fraction - 0.2)
      await expectExactPrefix(path, frames)
    }
  )

  it.each(['killed', 'finished'])(
    'of a damaged %s take gives the same file after a kill at any write',
    async (state) => {
      const damaged = DAMAGE['zero-filled'](
        takes[state],
        Math.floor(0.6 * takes[state].length)
      )
      const expectedPath = writeTake(damaged)
      await recoverAudioFile(expectedPath)

      let writeIndex = 0
      let path = writeTake(damaged)
      while (await killAtWrite('recover', path, writeIndex)) {
        await recoverAudioFile(path)
        expect(
          findMismatch(readFileSync(path), readFileSync(expectedPath)),
          `write ${writeIndex}`
        ).toBeNull()
        path = writeTake(damaged)
        writeIndex++
      }
      expect(writeIndex).toBeGreaterThan(1)
    }
  )

  it('writes nothing to a finished take', async () => {
    expect(await killAtWrite('recover', writeTake(takes.finished), 0)).toBe(
      false
    )
  })

  it('writes nothing to a recovered take', async () => {
    const path = writeTake(takes.killed)
    await recoverAudioFile(path)
    expect(await killAtWrite('recover', path, 0)).toBe(false)
  })

  it("writes nothing to another program's file", async () => {
    const path = createFilePath(FILE_EXTENSIONS[container])
    await encodeWithFfmpeg(
      path,
      format,
      samples,
      `-c:a ${FFMPEG_CODECS[container]}`
    )
    expect(await killAtWrite('recover', path, 0)).toBe(false)
  })

  it('removes zeros that follow a finished take', async () => {
    const path = writeTake(
      Buffer.concat([takes.finished, Buffer.alloc(100_000)])
    )
    await recoverAudioFile(path)
    expect(findMismatch(readFileSync(path), takes.finished)).toBeNull()
  })

  it.each([0, 3, 30, 1000])(
    'refuses a file truncated to %i bytes and leaves it unchanged',
    async (size) => {
      const bytes = takes.killed.subarray(0, size)
      const path = writeTake(bytes)
      await expect(recoverAudioFile(path)).rejects.toThrow(
        'exited with 1: engine-cli:'
      )
      expect(findMismatch(readFileSync(path), bytes)).toBeNull()
    }
  )
})
