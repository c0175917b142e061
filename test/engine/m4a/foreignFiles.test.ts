import { readFileSync } from 'node:fs'
import { describe, expect, it } from 'vitest'
import { probeFile, recoverAudioFile } from '../support/engineCli'
import { findMismatch } from '../support/samples'
import { generateVoice } from '../support/signals'
import { getTestFormat } from '../support/testFormats'
import {
  buildBox,
  encodeUint32,
  replaceBox,
  replaceEdits,
} from './support/boxes'
import { createM4aFiles } from './support/m4aFiles'

const { decodeWithEngine, encodeFfmpegM4a, writeM4a } = createM4aFiles()

const FORMAT = getTestFormat('alac')
const SAMPLES = generateVoice({ ...FORMAT, frameCount: 20_001 })
const VIDEO_OPTIONS =
  '-f lavfi -i color=size=16x16:duration=1 -c:v mpeg4 -f mp4 -map 1:v'

function encodeSamples(options: string) {
  return encodeFfmpegM4a(FORMAT, SAMPLES, options)
}

function buildDescriptor(tag: number, ...parts: Buffer[]) {
  const payload = Buffer.concat(parts)
  return Buffer.concat([Buffer.of(tag, payload.length), payload])
}

function replaceAudioSpecificConfig(bytes: Buffer, config: Buffer) {
  const decoderConfig = buildDescriptor(
    4,
    Buffer.of(0x40),
    Buffer.alloc(12),
    buildDescriptor(5, config)
  )
  const box = buildBox(
    'esds',
    encodeUint32(0),
    buildDescriptor(3, Buffer.alloc(3), decoderConfig)
  )
  return replaceBox(bytes, 'moov/trak/mdia/minf/stbl/stsd/mp4a/esds', box)
}

describe.concurrent("another program's M4A file", () => {
  it.each([
    ['its moov box first', '-movflags faststart'],
    ['no edit list', '-use_editlist 0'],
    ['a QuickTime sample entry', '-f mov'],
    ['a video track first', `${VIDEO_OPTIONS} -map 0:a`],
  ])('is read with %s', async (_name, options) => {
    const path = await encodeSamples(`${options} -c:a alac`)
    expect(findMismatch(await decodeWithEngine(path), SAMPLES)).toBeNull()
  })

  it('has the length of an edit that trims it', async () => {
    const bytes = replaceEdits(readFileSync(await encodeSamples('-c:a alac')), [
      [100, 5000],
    ])
    const decoded = await decodeWithEngine(writeM4a(bytes))
    expect(
      findMismatch(decoded, SAMPLES.subarray(2 * 5000, 2 * 9800))
    ).toBeNull()
  })

  it.each([
    ['no audio track', VIDEO_OPTIONS],
    ['the file is fragmented', '-c:a aac -movflags empty_moov'],
    ['unsupported M4A codec: "ac-3"', '-c:a ac3'],
    ['unsupported AAC sample rate: 22050', '-c:a aac -ar 22050'],
    ['unsupported sample rate: 88200', '-c:a alac -ar 88200'],
    ['unsupported number of channels: 6', '-c:a aac -ac 6'],
    ['unsupported number of channels: 4', '-c:a alac -ac 4'],
  ])('is refused with "%s"', async (message, options) => {
    await expect(probeFile(await encodeSamples(options))).rejects.toThrow(
      message
    )
  })

  it.each([
    ['its object type', '2b118800'],
    ['an extension after AAC-LC', '131056e598'],
  ])('is refused as HE-AAC, signalled by %s', async (_name, configHex) => {
    const bytes = readFileSync(await encodeSamples('-c:a aac'))
    const path = writeM4a(
      replaceAudioSpecificConfig(bytes, Buffer.from(configHex, 'hex'))
    )
    await expect(probeFile(path)).rejects.toThrow(
      'unsupported M4A codec: HE-AAC'
    )
  })

  it('is refused when several edits rearrange its audio', async () => {
    const bytes = replaceEdits(readFileSync(await encodeSamples('-c:a alac')), [
      [100, 9000],
      [100, 0],
    ])
    await expect(probeFile(writeM4a(bytes))).rejects.toThrow(
      'edit list: 2 edits'
    )
  })

  it.each([
    ['last', '', '"moov" is missing or truncated'],
    ['first', '-movflags faststart', 'M4A file is truncated'],
  ])(
    'is left unchanged when truncated with its moov box %s',
    async (_name, options, message) => {
      const bytes = readFileSync(
        await encodeSamples(`-c:a alac ${options}`)
      ).subarray(0, 30_000)
      const path = writeM4a(bytes)
      await expect(recoverAudioFile(path)).rejects.toThrow(message)
      expect(findMismatch(readFileSync(path), bytes)).toBeNull()
    }
  )
})
