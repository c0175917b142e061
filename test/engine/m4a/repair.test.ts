import { readFileSync } from 'node:fs'
import { beforeAll, describe, expect, it } from 'vitest'
import { TAGS, startEngine } from '../capture/support/startEngine'
import { recoverAudioFile } from '../support/engineCli'
import { decodeWithFfmpeg, probeWithFfprobe } from '../support/referenceTools'
import { findMismatch } from '../support/samples'
import { createRandom, generateVoice } from '../support/signals'
import { getTestFormat } from '../support/testFormats'
import {
  buildBox,
  buildTextData,
  findBoxOffset,
  replaceTags,
} from './support/boxes'
import { createM4aFiles } from './support/m4aFiles'

const { recordM4a, writeM4a } = createM4aFiles()

const PACKETS_PER_CHUNK = 128

describe.each([
  { container: 'alac', framesPerPacket: 4096, primingFrameCount: 0 },
  { container: 'aac', framesPerPacket: 1024, primingFrameCount: 1024 },
])(
  'repair of $container',
  ({ container, framesPerPacket, primingFrameCount }) => {
    const format = { ...getTestFormat(container), channels: 1 }
    const firstChunkFrameCount =
      PACKETS_PER_CHUNK * framesPerPacket - primingFrameCount
    let finishedBytes: Buffer
    let expectedSamples: Float32Array

    const copyWithoutMovieBox = () =>
      Buffer.from(
        finishedBytes.subarray(0, findBoxOffset(finishedBytes, 'moov'))
      )
    const getSecondChunkOffset = () =>
      finishedBytes.readUInt32BE(findBoxOffset(finishedBytes, 'stco') + 20)

    /** A seeded offset near the start of each of several boxes. */
    function listMovieOffsets() {
      const random = createRandom(framesPerPacket)
      return [
        'moov',
        'stsd',
        'stts',
        'stsz',
        'stco',
        'udta',
        'ilst',
        'meta',
      ].map(
        (type) => findBoxOffset(finishedBytes, type) + Math.floor(12 * random())
      )
    }

    async function expectRestoredFile(bytes: Buffer, message?: string) {
      const path = writeM4a(bytes)
      await recoverAudioFile(path)
      expect(
        findMismatch(readFileSync(path), finishedBytes),
        message
      ).toBeNull()
    }

    async function expectRecoveredPrefix(path: string, frameCount: number) {
      expect((await recoverAudioFile(path)).frames).toBe(frameCount)
      expect(
        findMismatch(
          await decodeWithFfmpeg(path),
          expectedSamples.subarray(0, frameCount)
        )
      ).toBeNull()
    }

    beforeAll(async () => {
      const samples = generateVoice({
        ...format,
        frameCount: 300 * framesPerPacket + 7,
      })
      const path = await recordM4a(format, samples)
      finishedBytes = readFileSync(path)
      expectedSamples = await decodeWithFfmpeg(path)
    })

    it('restores a finished file that lost its moov box', () =>
      expectRestoredFile(copyWithoutMovieBox()))

    it('restores a finished file truncated inside its moov box', async () => {
      for (const offset of [...listMovieOffsets(), finishedBytes.length - 1]) {
        await expectRestoredFile(
          finishedBytes.subarray(0, offset),
          `offset ${offset}`
        )
      }
    })

    it('restores a finished file whose moov box ends in zeros', async () => {
      for (const offset of listMovieOffsets()) {
        await expectRestoredFile(
          Buffer.from(finishedBytes).fill(0, offset),
          `offset ${offset}`
        )
      }
    })

    it('restores a finished file with zeros inside its packet sizes', () => {
      const offset = findBoxOffset(finishedBytes, 'stsz') + 100
      return expectRestoredFile(
        Buffer.from(finishedBytes).fill(0, offset, offset + 512)
      )
    })

    it.each([
      ['inside an index block', -300],
      ['after an index block', 0],
      ['inside the first packet of a chunk', 3],
    ])(
      'keeps the preceding chunk of a file truncated %s',
      (_name, distance) => {
        const path = writeM4a(
          finishedBytes.subarray(0, getSecondChunkOffset() + distance)
        )
        return expectRecoveredPrefix(path, firstChunkFrameCount)
      }
    )

    it('drops a packet of which only the last byte is zeroed', () => {
      const indexOffset = finishedBytes.lastIndexOf(
        'pidx',
        getSecondChunkOffset()
      )
      const path = writeM4a(copyWithoutMovieBox().fill(0, indexOffset - 1))
      return expectRecoveredPrefix(path, firstChunkFrameCount - framesPerPacket)
    })

    it('ends the audio before a hole that a power loss left', () => {
      const offset = getSecondChunkOffset() + 2
      const path = writeM4a(
        copyWithoutMovieBox().fill(0, offset, offset + 4096)
      )
      return expectRecoveredPrefix(path, firstChunkFrameCount)
    })

    it('deletes no packet that follows an unreadable index block', async () => {
      const bytes = copyWithoutMovieBox()
      bytes.write('????', bytes.lastIndexOf('pidx', getSecondChunkOffset()))
      const path = writeM4a(bytes)
      await recoverAudioFile(path)
      expect(
        readFileSync(path).includes(bytes.subarray(getSecondChunkOffset()))
      ).toBe(true)
    })

    it('gives an empty take for a file without a whole packet', async () => {
      const path = writeM4a(
        finishedBytes.subarray(0, finishedBytes.indexOf('pidx') + 650)
      )
      expect((await recoverAudioFile(path)).frames).toBe(0)
    })

    it('can be repeated after it fails on a full disk', async () => {
      const { engine, host } = startEngine()
      const path = writeM4a(copyWithoutMovieBox())
      host.setStorageFaults({ writeError: 'storageFull' })
      await expect(engine.recoverAudioFile(path)).rejects.toMatchObject({
        code: 'storageFull',
      })
      await expectRestoredFile(readFileSync(path))
    })

    it('leaves a file that a tag editor rewrote unchanged', async () => {
      const bytes = replaceTags(
        finishedBytes,
        buildBox('©nam', buildTextData('Dawn'))
      )
      const path = writeM4a(bytes)
      await recoverAudioFile(path)
      expect(findMismatch(readFileSync(path), bytes)).toBeNull()
    })
  }
)

describe('an M4A take that a tag editor rewrote', () => {
  async function tagEditedTake(engine) {
    const bytes = readFileSync(
      await recordM4a(getTestFormat('alac'), new Float32Array(100))
    )
    const path = writeM4a(
      replaceTags(bytes, buildBox('©nam', buildTextData('Dawn')))
    )
    await engine.writeTags(path, TAGS)
    return path
  }

  it("keeps the editor's tags when the take's are written", async () => {
    const path = await tagEditedTake(startEngine().engine)
    expect((await probeWithFfprobe(path)).tags.title).toBe('Dawn')
  })

  it('still has its take id', async () => {
    const { engine } = startEngine()
    const { tags } = await engine.probeFile(await tagEditedTake(engine))
    expect(tags.takeId).toBe(TAGS.takeId)
  })
})
