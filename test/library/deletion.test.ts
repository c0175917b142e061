import {
  existsSync,
  renameSync,
  rmSync,
  utimesSync,
  writeFileSync,
} from 'node:fs'
import { millisecondsInDay } from 'date-fns/constants'
import { expect, test } from 'vitest'
import { encodeWithSox } from '../engine/support/referenceTools'
import { storeTake } from '../support/storeTake'
import { startLibrary } from './startLibrary'

async function startWithDeletedTake(takeFields = {}) {
  const library = await startLibrary(takeFields)
  const app = await library.launchApp()
  await app.getLibrary().deleteTake(library.take.id)

  async function refreshAfterDays(dayCount) {
    await library.phone.updateWorld({
      clockOffsetMs: dayCount * millisecondsInDay,
    })
    await app.getLibrary().refreshTakes()
  }
  return { ...library, ...app, refreshAfterDays }
}

test.each(['complete', 'recovered'])(
  'Restore gives back the status "%s"',
  async (status) => {
    const { take, getLibrary } = await startWithDeletedTake({ status })
    await getLibrary().restoreTake(take.id)
    expect(getLibrary().takes).toEqual([take])
  }
)

test('a deleted take is kept until the 30th day', async () => {
  const { listFileNames, refreshAfterDays } = await startWithDeletedTake()
  await refreshAfterDays(29.99)
  expect(listFileNames()).toHaveLength(2)
})

test('a deleted take is purged after 30 days', async () => {
  const { listFileNames, refreshAfterDays } = await startWithDeletedTake()
  await refreshAfterDays(30)
  expect(listFileNames()).toEqual([])
})

test('the purge runs on a return to the foreground', async () => {
  const { phone, listFileNames } = await startWithDeletedTake()
  await phone.updateWorld({
    isLocked: true,
    clockOffsetMs: 31 * millisecondsInDay,
  })
  await phone.updateWorld({ isLocked: false })
  await expect.poll(listFileNames).toEqual([])
})

test('Delete All leaves the takes that are not deleted', async () => {
  const { phone, getLibrary, listFileNames } = await startWithDeletedTake()
  const { take } = await storeTake(phone, { name: 'Kept' })
  await getLibrary().refreshTakes()
  await getLibrary().discardDeletedTakes()
  expect(listFileNames()).toEqual([`.${take.id}.json`, 'Kept.wav'])
})

test('Delete All keeps a take that is restored at the same moment', async () => {
  const { take, getLibrary } = await startWithDeletedTake()
  await Promise.all([
    getLibrary().restoreTake(take.id),
    getLibrary().discardDeletedTakes(),
  ])
  expect(getLibrary().takes).toEqual([take])
})

test('the purge keeps another file with the same name, size and format', async () => {
  const { phone, audioPath, listFileNames, refreshAfterDays } =
    await startWithDeletedTake()
  const other = await storeTake(phone, { name: 'Other' })
  rmSync(other.jsonPath)
  renameSync(other.audioPath, audioPath)
  await refreshAfterDays(31)
  expect(listFileNames()).toEqual(['Take.wav'])
})

test('Delete Now keeps an untagged file that replaced another of the same size', async () => {
  const { getPath, launchApp } = await startLibrary()
  const format = { sampleRateHz: 48000, channels: 1, bitDepth: 16 }
  await encodeWithSox(getPath('Cats.wav'), format, new Float32Array(480))
  utimesSync(getPath('Cats.wav'), 1e9, 1e9)
  const { getLibrary } = await launchApp()
  const { id } = getLibrary().takes.find(({ name }) => name === 'Cats')
  await getLibrary().deleteTake(id)
  await encodeWithSox(
    getPath('Cats.wav'),
    format,
    new Float32Array(480).fill(0.5)
  )
  await getLibrary().discardTake(id)
  expect(existsSync(getPath('Cats.wav'))).toBe(true)
})

test('Delete Now removes an untagged file whose time changed before it was deleted', async () => {
  const { take, launchApp, listFileNames } = await startLibrary({
    untaggedModifiedAtMs: 1000,
  })
  const { getLibrary } = await launchApp()
  await getLibrary().deleteTake(take.id)
  await getLibrary().discardTake(take.id)
  expect(listFileNames()).toEqual([])
})

test.each(['wav', 'flac', 'alac', 'aac'])(
  'Delete Now recognizes the file of a recorded %s take',
  async (defaultContainer) => {
    const { phone, launchApp, listFileNames } = await startLibrary()
    const { recorder, settings, getLibrary } = await launchApp()
    await settings.getState().updateSettings({ defaultContainer })
    await recorder.getState().startTake()
    await phone.fastForward(1000)
    await recorder.getState().stopTake()
    const { id, filePath } = getLibrary().takes.find(
      (take) => take.id === recorder.getState().lastSavedTakeId
    )
    await getLibrary().deleteTake(id)
    await getLibrary().discardTake(id)
    expect(listFileNames()).not.toContain(filePath)
  }
)

test('the file of a deleted take, renamed outside, outlives the purge as a new take', async () => {
  const { audioPath, getPath, getLibrary, refreshAfterDays } =
    await startWithDeletedTake()
  renameSync(audioPath, getPath('Keep.wav'))
  await refreshAfterDays(31)
  expect(getLibrary().takes).toMatchObject([
    { name: 'Keep', status: 'complete' },
  ])
  expect(existsSync(getPath('Keep.wav'))).toBe(true)
})

test('a take that recovery cannot read can be deleted with its file', async () => {
  const { take, audioPath, launchApp, listFileNames } = await startLibrary({
    status: 'recording',
  })
  writeFileSync(audioPath, 'not audio')
  const { getLibrary } = await launchApp()
  await getLibrary().deleteTake(take.id)
  await getLibrary().discardTake(take.id)
  expect(listFileNames()).toEqual([])
})

test('the active take cannot be deleted', async () => {
  const { launchApp } = await startLibrary()
  const { recorder, getLibrary } = await launchApp()
  await recorder.getState().startTake()
  await expect(
    getLibrary().deleteTake(recorder.getState().take.id)
  ).rejects.toMatchObject({ code: 'fileInUse' })
})
