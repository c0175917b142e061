import { readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs'
import { beforeAll, beforeEach, describe, expect, it } from 'vitest'
import { CONTAINERS } from '@/types/audioFormat'
import { startEngine } from './capture/support/startEngine'
import { FILE_EXTENSIONS } from './support/engineCli'
import { killAtWrite } from './support/killedFiles'
import {
  decodeWithFfmpeg,
  encodeWithSox,
  listWithMetaflac,
  probeWithFfprobe,
} from './support/referenceTools'
import { runProgram } from './support/runProgram'
import { findMismatch } from './support/samples'
import { generateVoice } from './support/signals'
import { createTemporaryDirectory } from './support/temporaryDirectory'
import { getTestFormat } from './support/testFormats'

const { createFilePath } = createTemporaryDirectory()

const FRAME_COUNT = 48000
const TAGS = {
  takeId: '0b9f2c1e-6d3a-4f57-9a41-5c8e7d20b6f3',
  startedAt: '2027-03-14T09:26:53+01:00',
  measurementMode: true,
  inputs: [
    { startFrame: 0, name: 'Back mic', type: 'builtInBack' },
    {
      startFrame: 24000,
      name: 'Écouteurs 🎧 a|b;c=%41\n"\\',
      type: 'bluetooth',
    },
  ],
  markers: [
    { frame: 24000, label: 'Switched to Écouteurs' },
    { frame: 30001, label: 'Clip' },
  ],
}
const OVERSIZED_TAGS = {
  ...TAGS,
  inputs: Array.from({ length: 500 }, (_, startFrame) => ({
    startFrame,
    name: '麦克风',
    type: 'usb',
  })),
  markers: Array.from({ length: 500 }, (_, frame) => ({
    frame,
    label: 'Clip at −0 dB',
  })),
}

const sourcePath = createFilePath('wav')
beforeAll(() => {
  const format = getTestFormat('wav')
  return encodeWithSox(
    sourcePath,
    format,
    generateVoice({ ...format, frameCount: FRAME_COUNT })
  )
})

let engine
beforeEach(() => {
  engine = startEngine().engine
})

async function createTaggedFile(container) {
  const destinationPath = createFilePath(FILE_EXTENSIONS[container])
  await engine.convertFile({
    jobId: destinationPath,
    sourcePath,
    destinationPath,
    format: getTestFormat(container),
    fromFrame: 0,
    toFrame: FRAME_COUNT,
    tags: TAGS,
  })
  return destinationPath
}

describe.each(CONTAINERS)('the tags of %s', (container) => {
  let path
  beforeEach(async () => {
    path = await createTaggedFile(container)
  })

  it('read back as they were written', async () => {
    expect((await engine.probeFile(path)).tags).toEqual(TAGS)
  })

  it('are shown by ffprobe', async () => {
    const text = Object.values((await probeWithFfprobe(path)).tags).join()
    for (const expected of [
      TAGS.takeId,
      TAGS.startedAt,
      'Back mic',
      'Switched to Écouteurs',
    ]) {
      expect(text).toContain(expected)
    }
  })

  it('are rewritten without changing the audio or the file size', async () => {
    const { size } = statSync(path)
    const samples = await decodeWithFfmpeg(path)
    await engine.writeTags(path, OVERSIZED_TAGS)
    expect(statSync(path).size).toBe(size)
    expect(findMismatch(await decodeWithFfmpeg(path), samples)).toBeNull()
  })

  it('keep the first inputs and markers when there are too many', async () => {
    await engine.writeTags(path, OVERSIZED_TAGS)
    const { inputs, markers } = (await engine.probeFile(path)).tags
    expect(inputs).toEqual(
      OVERSIZED_TAGS.inputs.slice(0, Math.max(inputs.length, 50))
    )
    expect(markers).toEqual(
      OVERSIZED_TAGS.markers.slice(0, Math.max(markers.length, 150))
    )
  })

  it('survive recovery', async () => {
    truncateSync(path, Math.floor(0.6 * statSync(path).size))
    expect((await engine.recoverAudioFile(path)).tags).toEqual(TAGS)
  })

  it('can be written again after a rewrite is killed at any write', async () => {
    const expectedBytes = readFileSync(path)
    let writeIndex = 0
    while (await killAtWrite('tags', path, writeIndex)) {
      expect((await engine.probeFile(path)).frameCount).toBe(FRAME_COUNT)
      await engine.writeTags(path, TAGS)
      expect((await engine.probeFile(path)).tags).toEqual(TAGS)
      writeFileSync(path, expectedBytes)
      writeIndex++
    }
    expect(writeIndex).toBeGreaterThan(1)
  })
})

describe('tags', () => {
  it('give a WAV file a bext chunk with its start time', async () => {
    expect(
      (await probeWithFfprobe(await createTaggedFile('wav'))).tags
    ).toMatchObject({
      originator_reference: TAGS.takeId.replaceAll('-', ''),
      date: '2027-03-14',
      creation_time: '09:26:53',
      time_reference: String((9 * 3600 + 26 * 60 + 53) * 48000),
    })
  })

  it('give a WAV file a labelled cue point for each marker', async () => {
    const { chapters } = await probeWithFfprobe(await createTaggedFile('wav'))
    expect(
      chapters.map(({ start, tags }) => ({ frame: start, label: tags.title }))
    ).toEqual(TAGS.markers)
  })

  it('are FLAC comments that metaflac lists', async () => {
    const comments = await listWithMetaflac(
      await createTaggedFile('flac'),
      'VORBIS_COMMENT'
    )
    expect(comments).toContain(
      'BARETAKE_MARKERS=24000|Switched to Écouteurs;30001|Clip'
    )
  })

  it('never replace a FLAC comment that a tag editor added', async () => {
    const path = await createTaggedFile('flac')
    await runProgram('metaflac', ['--set-tag=TITLE=Dawn chorus', path])
    await engine.writeTags(path, { ...TAGS, markers: [] })
    expect(await listWithMetaflac(path, 'VORBIS_COMMENT')).toContain(
      'TITLE=Dawn chorus'
    )
  })

  it("are not written into another program's file", async () => {
    expect(await killAtWrite('tags', sourcePath, 0)).toBe(false)
  })

  it('read malformed UTF-8 as replacement characters', async () => {
    const path = await createTaggedFile('flac')
    const bytes = readFileSync(path)
    bytes.set([0xed, 0xa0, 0x80], bytes.indexOf('Back mic'))
    writeFileSync(path, bytes)
    expect((await engine.probeFile(path)).tags.inputs[0].name).toBe(
      '\uFFFD\uFFFD\uFFFDk mic'
    )
  })
})
