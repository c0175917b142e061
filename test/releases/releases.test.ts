import { cpSync, readdirSync, readFileSync } from 'node:fs'
import { describe, expect, test } from 'vitest'
import { audioFormatSchema } from '@/types/audioFormat'
import { decodeWithFfmpeg } from '../engine/support/referenceTools'
import { findMismatch } from '../engine/support/samples'
import { launchStores } from '../support/launchStores'
import { startSimulatedPhone } from '../support/startSimulatedPhone'
import {
  getReleasePaths,
  hashSamples,
  RELEASES_DIRECTORY,
} from './releaseFiles'

const AAC_TOLERANCE = 1e-4

const VERSIONS = readdirSync(RELEASES_DIRECTORY, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name)

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'))
}

describe.each(VERSIONS)('the library of release %s', (version) => {
  const paths = getReleasePaths(version)
  const expected = readJson(paths.expected)

  async function launchOnCopy() {
    const { directories, services } = startSimulatedPhone()
    cpSync(paths.documents, directories.recordings, { recursive: true })
    for (const [key, value] of Object.entries(readJson(paths.storedItems))) {
      await services.keyValueStorage.setItem(key, value)
    }
    // By today's date, the deleted take would have expired.
    services.clock.getCurrentDate = () => new Date(expected.launchedAt)
    return launchStores(services)
  }

  async function openTake(takeId) {
    const stores = await launchOnCopy()
    const library = stores.takes.getState()
    const take = library.takes.find(({ id }) => id === takeId)
    return { ...stores, take, audioPath: library.getAudioPath(take) }
  }

  /** An export to WAV runs the take through the app's own decoder. */
  async function decodeWithApp({ exporter, services, take }) {
    const format = audioFormatSchema.parse({
      ...take,
      container: 'wav',
      bitDepth: 24,
      bitrateKbps: null,
    })
    await exporter.getState().exportTake(take, format, 'share')
    return decodeWithFfmpeg(services.fileSharing.files[0].path)
  }

  test('keeps every setting', async () => {
    const { settings } = await launchOnCopy()
    expect(settings.getState().settings).toMatchObject(expected.settings)
  })

  test('keeps every field of every take', async () => {
    const { takes } = await launchOnCopy()
    expect(takes.getState().takes).toMatchObject(
      expected.takes.map(({ take }) => ({
        ...take,
        version: expect.any(Number),
      }))
    )
  })

  test('has no missing, skipped or unreadable file', async () => {
    const { takes, toasts } = await launchOnCopy()
    const { missingTakeIds, skippedFiles } = takes.getState()
    expect([...missingTakeIds]).toEqual([])
    expect(skippedFiles).toEqual([])
    expect(toasts.getState().toasts).toEqual([])
  })

  test('has its killed take recovered', async () => {
    const { recoveredTakeIds } = (await launchOnCopy()).recorder.getState()
    expect(recoveredTakeIds).toEqual(expected.recoveredTakeIds)
  })

  test.each(expected.takes)(
    'keeps the tags of $take.name',
    async ({ take, tags }) => {
      const { services, audioPath } = await openTake(take.id)
      expect(await services.audioEngine.probeFile(audioPath)).toMatchObject({
        tags,
      })
    }
  )

  test.each(expected.takes.filter(({ take }) => take.container !== 'aac'))(
    'decodes $take.name bit for bit',
    async ({ take, sampleHash }) => {
      const samples = await decodeWithApp(await openTake(take.id))
      expect(hashSamples(samples)).toBe(sampleHash)
    }
  )

  test.each(expected.takes.filter(({ take }) => take.container === 'aac'))(
    'decodes $take.name as ffmpeg does',
    async ({ take }) => {
      const openedTake = await openTake(take.id)
      // ffmpeg keeps the padding of the last packet.
      const expectedSamples = (
        await decodeWithFfmpeg(openedTake.audioPath)
      ).subarray(0, take.frameCount * take.channels)
      const samples = await decodeWithApp(openedTake)
      expect(findMismatch(samples, expectedSamples, AAC_TOLERANCE)).toBeNull()
    }
  )
})
