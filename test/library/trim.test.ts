import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { decodeWithFfmpeg } from '../engine/support/referenceTools'
import {
  findMismatch,
  measureRmsDb,
  subtractSamples,
} from '../engine/support/samples'
import { startLibrary } from './startLibrary'

const RANGE = { fromFrame: 4801, toFrame: 33333 }

test.each(['wav', 'flac', 'alac'])(
  'Replace keeps exactly the selected %s samples',
  async (container) => {
    const { take, audioPath, launchApp } = await startLibrary({ container })
    const expected = (await decodeWithFfmpeg(audioPath)).slice(
      RANGE.fromFrame,
      RANGE.toFrame
    )
    const { trim } = await launchApp()
    await trim.getState().replaceWithTrim(take, RANGE)
    expect(findMismatch(await decodeWithFfmpeg(audioPath), expected)).toBeNull()
  }
)

test('AAC is re-encoded at its bitrate without a shift in time', async () => {
  const { take, audioPath, launchApp } = await startLibrary({
    container: 'aac',
    bitrateKbps: 192,
  })
  const expected = (await decodeWithFfmpeg(audioPath)).slice(
    RANGE.fromFrame,
    RANGE.toFrame
  )
  const { trim, getLibrary } = await launchApp()
  await trim.getState().replaceWithTrim(take, RANGE)
  const error = subtractSamples(expected, await decodeWithFfmpeg(audioPath))
  expect(measureRmsDb(error)).toBeLessThan(measureRmsDb(expected) - 20)
  expect(getLibrary().takes).toMatchObject([
    { bitrateKbps: 192, frameCount: expected.length },
  ])
})

test('a copy outlives its parent', async () => {
  const { take, launchApp, listFileNames } = await startLibrary()
  const { trim, getLibrary } = await launchApp()
  const copyId = await trim.getState().saveTrimAsNew(take, RANGE)
  await getLibrary().discardTake(take.id)
  expect((await launchApp()).getLibrary().takes).toMatchObject([
    { id: copyId, parentId: take.id },
  ])
  expect(listFileNames()).toContain('Take (trimmed).wav')
})

test('the copy of a take with the longest name has a valid name of its own', async () => {
  const { take, launchApp } = await startLibrary({ name: '🐦'.repeat(120) })
  await (await launchApp()).trim.getState().saveTrimAsNew(take, RANGE)
  const { takes } = (await launchApp()).getLibrary()
  expect(takes.map(({ name }) => name)).toEqual([
    `${'🐦'.repeat(118)} 2`,
    take.name,
  ])
})

test('a cancelled Replace leaves the original and no other file', async () => {
  const { take, audioPath, launchApp, listFileNames } = await startLibrary()
  const bytes = readFileSync(audioPath)
  const { trim, services } = await launchApp()
  services.audioEngine.addEventListener(() => trim.getState().cancelTrim())
  await expect(
    trim.getState().replaceWithTrim(take, RANGE)
  ).rejects.toMatchObject({ code: 'cancelled' })
  expect(readFileSync(audioPath).equals(bytes)).toBe(true)
  expect(listFileNames()).toHaveLength(2)
})

test.each([
  [{ writeError: 'ioFailed' }, 'ioFailed'],
  [{ freeBytes: 50_010_000 }, 'storageFull'],
])(
  'with %o, Replace rejects with "%s" and changes nothing',
  async (world, code) => {
    const { phone, take, launchApp, listFileNames } = await startLibrary()
    const { trim, getLibrary } = await launchApp()
    await phone.updateWorld(world)
    await expect(
      trim.getState().replaceWithTrim(take, RANGE)
    ).rejects.toMatchObject({ code })
    expect(getLibrary().takes).toEqual([take])
    expect(listFileNames()).toHaveLength(2)
  }
)

test('Replace closes the playback of the file', async () => {
  const { take, launchApp } = await startLibrary()
  const { trim, playback, services } = await launchApp()
  await playback.getState().startPlayback(take, 0, take.durationMs)
  await trim.getState().replaceWithTrim(take, RANGE)
  expect(services.audioPlayer.current).toBeNull()
})
